import { projectType, type RecordType } from '@site-records/domain';
import { settingTopic } from '../database/settings';
import type { Device } from '../di/device';
import { OPENED_SETTING, readProjectsInUse } from '../projects/openedProjects';
import { localActor } from '../records/localActor';
import type { LocalRecords } from '../records/localRecords';
import { Lane } from '../sync/lane';
import { CAUGHT_UP_SETTING, hasHistoryToCome } from '../sync/pullChanges';
import { storageName } from './fileTransfers';

/** Downloads some PDFs of each project in use in the background, and again when `type` changes, until it is stopped. */
export function keepAtHand(
  { account, db, records, files, storage, platform }: Device,
  type: RecordType,
  wanted: (records: LocalRecords, projectId: string) => Promise<string[]>,
): () => void {
  /** Ends a run, when it is stopped or another is due that may have something more urgent to fetch. */
  let run = new AbortController();
  let stopped = false;

  const downloads = new Lane(async progressed => {
    run = new AbortController();
    const { signal } = run;
    // Records go first, and every page of a first sync would start this again.
    if (await hasHistoryToCome(records)) {
      return;
    }
    const failures: unknown[] = [];
    const actor = await localActor(records, account);
    for (const projectId of await readProjectsInUse(
      records,
      actor,
      platform.now(),
    )) {
      for (const id of await wanted(records, projectId)) {
        if (stopped || signal.aborted) {
          return;
        }
        // Asking the database about each held file would hold up the screen's reads.
        if (!(await storage.uriOf(storageName({ id, kind: 'pdf' })))) {
          await files
            .fetchAhead(id, signal)
            .then(progressed, error => failures.push(error));
        }
      }
    }
    if (failures.length > 0) {
      throw failures[0];
    }
  });
  const download = () => {
    run.abort();
    void downloads.run();
  };
  downloads.start();
  download();

  const cleanUps = [
    db.onChange(
      changed =>
        [
          type.table,
          projectType.table,
          settingTopic(OPENED_SETTING),
          settingTopic(CAUGHT_UP_SETTING),
        ].some(topic => changed.has(topic)) && download(),
    ),
    platform.watchConnection(download),
  ];
  return () => {
    stopped = true;
    run.abort();
    cleanUps.forEach(cleanUp => cleanUp());
    void downloads.stop();
  };
}

import type { Stage, TemplateWording } from '@site-records/domain';
import {
  readSetting,
  writeSetting,
} from '../../../infrastructure/database/settings';
import type { LocalDatabase } from '../../../infrastructure/database/localDatabase';

export interface TemplateDraft extends TemplateWording {
  /** What it was begun from, so that saving it days later still notices what others saved meanwhile. */
  base: { seq: number; version: number };
}

type Head = Omit<TemplateDraft, 'stages'> & { stageIds: string[] };

/** One unsaved template on this device. Each stage is kept apart, so that a keystroke writes one stage and not a hundred. */
export class DraftStore {
  private written = new Set<Stage>();
  private latest: TemplateDraft | null = null;

  constructor(
    private readonly db: LocalDatabase,
    private readonly key: string,
  ) {}

  private setting(part = '') {
    return `draft template ${this.key} ${part}`.trim();
  }

  async read(): Promise<TemplateDraft | null> {
    const head = await readSetting<Head>(this.db.sql, this.setting());
    if (!head) {
      return null;
    }
    const kept = await Promise.all(
      head.stageIds.map(id =>
        readSetting<Stage>(this.db.sql, this.setting(id)),
      ),
    );
    const stages = kept.filter(stage => stage !== null);
    this.written = new Set(stages);
    return { name: head.name, base: head.base, stages };
  }

  /** Null erases it. */
  async keep(draft: TemplateDraft | null): Promise<void> {
    this.latest = draft;
    const writing = this.db.write(async tx => {
      // Typing that outruns the disk is written once.
      if (this.latest !== draft) {
        return;
      }
      const stages = draft?.stages ?? [];
      const stageIds = stages.map(stage => stage.id);
      const before = await readSetting<Head>(tx.sql, this.setting());
      for (const id of before?.stageIds ?? []) {
        if (!stageIds.includes(id)) {
          await writeSetting(tx, this.setting(id), null);
        }
      }
      for (const stage of stages.filter(
        one => !before || !this.written.has(one),
      )) {
        await writeSetting(tx, this.setting(stage.id), stage);
      }
      const head = draft && { name: draft.name, base: draft.base, stageIds };
      await writeSetting(tx, this.setting(), head);
      this.written = new Set(stages);
    });
    await writing.catch(error => {
      this.written = new Set();
      throw error;
    });
  }
}

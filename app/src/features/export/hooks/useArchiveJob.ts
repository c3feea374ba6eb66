import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import {
  buildArchive,
  type BuiltArchive,
  type ExportChoices,
} from '../application/buildArchive';
import type { ArchiveProgress } from '../application/fillArchive';

const REDRAW_MS = 200;

/** One archive at a time: its progress, and the result. Leaving the screen cancels it. */
export function useArchiveJob() {
  const device = useDevice();
  const [progress, setProgress] = useState<ArchiveProgress | null>(null);
  const [built, setBuilt] = useState<BuiltArchive | null>(null);
  const job = useRef<AbortController | null>(null);
  const cancel = () => job.current?.abort();
  useEffect(() => cancel, []);
  const share = useAction((archive: BuiltArchive) =>
    device.platform.share(archive),
  );

  async function build(choices: ExportChoices): Promise<void> {
    job.current = new AbortController();
    let drawnAt = 0;
    const onProgress = (now: ArchiveProgress) => {
      if (now.step !== 'files' || Date.now() - drawnAt > REDRAW_MS) {
        drawnAt = Date.now();
        setProgress(now);
      }
    };
    const { signal } = job.current;
    const archive = await device.platform
      .whileAwake(() =>
        buildArchive(device, choices, {
          signal,
          onProgress,
        }),
      )
      .finally(() => setProgress(null));
    setBuilt(archive);
    if (archive) {
      await share.run(archive);
    }
  }

  return { progress, built, build, cancel, share, reset: () => setBuilt(null) };
}

import {
  buildArchive,
  type ExportChoices,
} from '../../app/src/features/export/application/buildArchive';
import type { Watch } from '../../app/src/features/export/application/fillArchive';
import type { Device } from '../../app/src/infrastructure/di/device';

/** Builds an archive of everything, unless `choices` narrow it. */
export const exportAll = (
  device: Device,
  choices?: Partial<ExportChoices>,
  watch?: Partial<Watch>,
) =>
  buildArchive(
    device,
    {
      projectId: null,
      from: null,
      to: null,
      localCopies: true,
      timeZone: 'UTC',
      ...choices,
    },
    { signal: new AbortController().signal, onProgress() {}, ...watch },
  );

import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  dotted,
  FILE_FORMATS,
  MEGABYTE,
  newId,
  sharedFileName,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import { keepHandout, type KeptHandout } from '../files/handouts';
import type { Printer } from '../pdf/printer';
import type { Part, VolumeStart } from '../pdf/volumeParts';
import { documentSourceOf } from '../sealing/documentSource';
import { sealingIdentity } from '../sealing/identity';
import {
  loadEnclosure,
  loadPages,
  onLetterhead,
  type Loading,
} from './loadPart';
import { continued } from './pieces';
import { placeOf, planVolumes, type PlannedPart } from './planVolumes';
import type { Report, ReportKind, ReportSource } from './reportKind';

export interface Making {
  context: ServerContext;
  /** This report's alone, until it is made. */
  printer: Printer;
  volumeBytes: number;
  expiresAt: string;
  /** From 0 to 1. It throws once the report is no longer wanted. */
  progress(share: number): Promise<void>;
  /** Called with each volume as it is stored. */
  made(volume: KeptHandout): void;
  warn(text: string): void;
}

export interface Order {
  companyId: string;
  projectId: string;
  title: string;
  choices: { withoutPhotos: boolean };
}

/** Where each step begins and ends on the progress bar. */
const STEPS = {
  reading: [0, 0.2],
  weighing: [0.2, 0.3],
  writing: [0.3, 1],
} as const;

/** Writes the parts to a file that has no name, so that a killed process leaves nothing behind, and stores it. */
async function writeVolume(
  { context, printer, expiresAt }: Making,
  companyId: string,
  start: Omit<VolumeStart, 'fd'>,
  parts: AsyncIterable<Part>,
): Promise<KeptHandout> {
  const path = join(tmpdir(), `site-records-${newId()}.pdf`);
  const file = await open(path, 'wx+', 0o600);
  // The next part is loaded while one is written.
  let writing = Promise.resolve();
  try {
    await rm(path);
    await printer.run('startVolume', { ...start, fd: file.fd });
    for await (const part of parts) {
      await writing;
      const given = 'bytes' in part ? part.bytes : undefined;
      writing = printer.run('addToVolume', part, { given });
      writing.catch(() => {});
    }
    await writing;
    const digest = await printer.run('endVolume', null);
    const fileName = `${sharedFileName(start.title)}.pdf`;
    return await keepHandout(
      context,
      { companyId, fileName, mediaType: FILE_FORMATS.pdf.mediaType, ...digest },
      file.createReadStream({
        start: 0,
        autoClose: false,
        highWaterMark: MEGABYTE,
      }),
      expiresAt,
    );
  } finally {
    await writing.catch(() => {});
    await file.close();
  }
}

export async function makeReport(
  kind: ReportKind,
  order: Order,
  making: Making,
): Promise<void> {
  const { context, printer, volumeBytes, warn } = making;
  const { blobs, ledger } = context;
  const { companyId, choices } = order;
  const own = await documentSourceOf(ledger.read(companyId), order);
  const afresh = () => ({ ...own, reader: ledger.read(companyId) });
  const during = (step: keyof typeof STEPS): ReportSource => {
    const [from, to] = STEPS[step];
    const progress = (done: number, of: number) =>
      making.progress(from + ((to - from) * done) / (of || 1));
    return { ...afresh(), afresh, progress, warn };
  };

  const described = await kind.describe(choices, during('reading'));
  const { sections, index }: Report =
    'sections' in described
      ? described
      : { sections: [{ document: described }] };
  const volumes = await planVolumes(sections, {
    blobs,
    printer,
    volumeBytes,
    source: during('weighing'),
    withoutPhotos: choices.withoutPhotos,
  });
  const volumeOf = new Map(
    volumes.flatMap((parts, at) => parts.map(part => [part.place, at + 1])),
  );
  const encloses = sections.some(section => section.enclosures?.length);
  const identity = encloses ? await sealingIdentity(context, printer) : null;
  const { progress } = during('writing');
  const total = volumes.flat().reduce((sum, part) => sum + part.size, 0);
  let written = 0;

  async function* loaded(parts: PlannedPart[], volume: number) {
    const places = new Set(parts.map(part => part.place));
    const loading = (): Loading => ({ blobs, source: afresh(), places, warn });
    const [first] = parts;
    const opening = index
      ? index({
          volume,
          volumes: volumes.length,
          find: at => ({
            volume: volumeOf.get(placeOf(at)) ?? 1,
            link: placeOf(at),
          }),
        })
      : first && 'enclosure' in first && continued(first.section.document, []);
    if (opening) {
      const document = onLetterhead(opening, loading());
      yield { document, pictures: new Map(), bookmark: index ? ['Index'] : [] };
    }
    for (const part of parts) {
      yield await ('document' in part
        ? loadPages(part, loading())
        : loadEnclosure(part, loading()));
      await progress((written += part.size), total);
    }
  }

  for (const [at, parts] of volumes.entries()) {
    const mark =
      volumes.length > 1 ? `Volume ${at + 1} of ${volumes.length}` : '';
    const start = {
      title: dotted(order.title, mark),
      mark,
      identity,
      onePart: !index && !encloses && parts.length === 1,
    };
    making.made(
      await writeVolume(making, companyId, start, loaded(parts, at + 1)),
    );
  }
}

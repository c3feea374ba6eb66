import {
  checked,
  dateSchema,
  fileType,
  isTimeZone,
  ROOT_FILES,
  sealType,
  siteDate,
  stringThat,
  type ArchiveManifest,
  type Bag,
  type Seal,
} from '@site-records/domain';
import Joi from 'joi';
import { checkSealedPdf } from '../../pdf/signature/checkSealedPdf';
import { restoreInWords } from '../../pdf/signature/restores';
import type { Restore } from '../../pdf/signature/sealedRecord';
import { lastKept, sealGaps, type ChainLink } from './sealGaps';
import { openStatement, type OpenedStatement } from './sealStatement';
import { checkSums, withZip, type ZipContents } from './zipContents';

type ArchivedProject = ArchiveManifest['projects'][number];

export interface ArchiveCheck {
  manifest: ArchiveManifest;
  fileCount: number;
  /** The fingerprint of each sealed PDF's certificate. */
  sealers: string[];
  /** Each restore of the server that a seal tells of, in words. */
  restores: string[];
  /** Sealed PDFs that the export says it had to leave out. */
  leftOut: number;
  /** The server's statement of the last seals, if it holds one that is intact. */
  statement: OpenedStatement | undefined;
  /** Whether any PDF is from a server that makes such statements. */
  couldBeStated: boolean;
  /** Empty if the archive is intact. */
  problems: string[];
}

const manifestSchema = Joi.object<ArchiveManifest>({
  format: 1,
  from: dateSchema.allow(null),
  to: dateSchema.allow(null),
  projects: Joi.array().items(
    Joi.object({
      id: Joi.string(),
      name: Joi.string(),
      timeZone: stringThat(isTimeZone, 'is not a time zone'),
      data: Joi.object().pattern(/./, Joi.string()),
    }).optional(),
  ),
  omissions: Joi.array(),
}).prefs({ presence: 'required', allowUnknown: true });

const readJson = async <T>(zip: ZipContents, path: string) =>
  JSON.parse((await zip.read(path)).toString()) as T;

/** The hash of each PDF that the project's records say was sealed, with what it is. */
async function sealedPdfsOf(zip: ZipContents, { data }: ArchivedProject) {
  const named = new Map<unknown, string>();
  const seals = new Map<unknown, Seal>();
  const hashOf = new Map<unknown, unknown>();
  for (const [table, path] of Object.entries(data)) {
    for (const record of await readJson<Bag[]>(zip, path)) {
      if (table === fileType.table) {
        hashOf.set(record.id, record.sha256);
      } else if (table === sealType.table) {
        seals.set(record.pdfId, record as unknown as Seal);
        named.set(record.pdfId, `seal ${record.number} (${record.title})`);
      } else if (record.locked && record.pdfId && !named.has(record.pdfId)) {
        named.set(record.pdfId, `the sealed ${table} ${record.id}`);
      }
    }
  }
  return [...named].map(([id, what]) => ({
    id,
    sha256: hashOf.get(id),
    what,
    seal: seals.get(id),
  }));
}

async function checkProject(
  zip: ZipContents,
  pathByHash: Map<unknown, string>,
  project: ArchivedProject,
  check: ArchiveCheck,
): Promise<string[]> {
  const { manifest, sealers } = check;
  const omitted = new Set<unknown>(manifest.omissions.map(one => one.id));
  const problems: string[] = [];
  const links: ChainLink[] = [];
  // Only what a seal states counts: the archive's own records are not signed.
  const stated = new Map<string, Restore>();
  const named = await sealedPdfsOf(zip, project);
  for (const path of named.flatMap(one => pathByHash.get(one.sha256) ?? [])) {
    const pdf = checkSealedPdf(await zip.read(path));
    if (!pdf.intact) {
      problems.push(
        `${path} fails its seal. ${pdf.problem.replace(/\.$/, '')}`,
      );
      continue;
    }
    const { seal, files, project: sealedIn } = pdf.sealed;
    if (sealedIn.id !== project.id) {
      problems.push(`${path} was sealed in another project`);
      continue;
    }
    sealers.push(pdf.fingerprint);
    check.couldBeStated ||= !!pdf.sealed.account;
    pdf.sealed.restores.forEach(one => stated.set(one.restoredAt, one));
    const date = siteDate(seal.sealedAt, project.timeZone);
    links.push({ ...seal, sha256: pdf.sha256, date });
    // SHA256SUMS is not signed, but the hashes inside a seal are.
    for (const file of files) {
      if (
        !file.missing &&
        !omitted.has(file.id) &&
        !pathByHash.has(file.sha256)
      ) {
        problems.push(
          `${file.kind} ${file.id}, which seal ${seal.number} covers, is missing or was altered`,
        );
      }
    }
  }
  const restores = [...stated.values()];
  check.restores.push(
    ...restores.map(one => restoreInWords(one, project.timeZone)),
  );
  for (const { id, sha256, what, seal } of named) {
    if (pathByHash.has(sha256)) {
      continue;
    }
    if (seal && seal.number > lastKept(seal, restores)) {
      check.restores.push(`The PDF of ${what} was lost in that restore.`);
    } else if (omitted.has(id)) {
      check.leftOut++;
      if (seal) {
        links.push({
          ...seal,
          date: siteDate(seal.sealedAt, project.timeZone),
        });
      }
    } else {
      problems.push(`the PDF of ${what} is missing or was altered`);
    }
  }
  const ends = check.statement?.projects.find(
    ({ id }) => id === project.id,
  )?.ends;
  for (const { number, sha256 } of ends ?? []) {
    if (!links.some(link => link.sha256 === sha256)) {
      problems.push(
        `seal ${number}, which the server had made by then, is not here`,
      );
    }
  }
  return [...problems, ...sealGaps(links, manifest, restores)];
}

/** How an archive's own account of its scope differs from what the server signed. */
function scopeProblems(manifest: ArchiveManifest, statement?: OpenedStatement) {
  if (!statement) {
    return manifest.lastSeals
      ? ['The server’s statement of the last seals was altered.']
      : [];
  }
  const sameDates =
    statement.from === manifest.from && statement.to === manifest.to;
  return [
    ...(sameDates
      ? []
      : ['Its dates are not those that it was exported with.']),
    ...statement.projects
      .filter(({ id }) => !manifest.projects.some(one => one.id === id))
      .map(({ name }) => `The project ${name} was exported, and is not here.`),
  ];
}

/** Checks every hash and seal of an archive, offline. Throws if it is not one that can be read. */
export const checkArchive = (file: string): Promise<ArchiveCheck> =>
  withZip(file, async zip => {
    const problems = await checkSums(zip);
    const manifest = checked(
      manifestSchema,
      await readJson(zip, ROOT_FILES.manifest),
    );
    const statement = manifest.lastSeals
      ? openStatement(manifest.lastSeals)
      : undefined;
    problems.push(...scopeProblems(manifest, statement));
    const check = {
      statement,
      leftOut: 0,
      couldBeStated: false,
      manifest,
      problems,
      fileCount: zip.hashes.size,
      sealers: [],
      restores: [],
    };
    const pathByHash = new Map(
      [...zip.hashes].map(([path, hash]) => [hash, path]),
    );
    for (const project of manifest.projects) {
      const faults = await checkProject(zip, pathByHash, project, check).catch(
        (error: Error) => [`its records cannot be read: ${error.message}`],
      );
      faults.forEach(fault => problems.push(`In ${project.name}, ${fault}.`));
    }
    return check;
  });

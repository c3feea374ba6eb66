import {
  dotted,
  itpTitle,
  itpType,
  locationKey,
  locationOf,
  lotRecordFields,
  readFamily,
  readLocationTree,
  refuse,
  type LocationTree,
  type LotRecordChoices,
} from '@site-records/domain';
import { quiet, strong, warning, type MaybeBlock } from '../../../pdf/document';
import type {
  ReportKind,
  ReportSource,
  Section,
} from '../../../reports/reportKind';
import type { DocumentSource } from '../../../sealing/sealable';
import type { Lot } from '../itpLot';
import { planFacts, templateFact } from '../planFacts';
import { readClientsLot } from './clientsLot';
import { repairPhotos } from './failureTables';
import { lotEnclosures } from './lotEnclosures';
import { lotTables } from './lotTables';
import { wordingOf, type Telling, type Wording } from './telling';
import { verdictOn, VERDICTS, type Verdict } from './verdict';

/** What every lot of one report shares. */
export interface Setting extends Wording {
  source: ReportSource;
  locations: LocationTree;
  asAt: string;
}

export const settingOf = async (source: ReportSource): Promise<Setting> => ({
  ...(await wordingOf(source)),
  source,
  locations: await readLocationTree(source.reader, source.project.id),
  asAt: new Date().toISOString(),
});

const verdictNotice = ({ is, outstanding }: Verdict): MaybeBlock => ({
  kind: 'notice',
  tone: VERDICTS[is].tone,
  lines:
    is === 'conforms'
      ? [
          [
            strong('This lot conforms. '),
            'Every stage is signed, and nothing is outstanding.',
          ],
        ]
      : [
          strong('Outstanding on this lot'),
          ...outstanding.map(text => ['• ', text]),
        ],
});

/** A lot's first pages and the documents that follow them, with what an index says of it. */
export function lotSection(lot: Lot, setting: Setting, pageMark?: string) {
  const { source, locations, timeZone, time, asAt } = setting;
  const { company, project } = source;
  const { itp } = lot.first;
  const place = locations.get(locationOf(itp))?.fullName ?? itp.location;
  const title = dotted(itp.name, place);
  const verdict = verdictOn(lot, timeZone);
  const { enclosures, unsealed } = lotEnclosures(lot);
  for (const one of unsealed) {
    source.warn(`${dotted(title, one)}. Not included: it is not sealed yet.`);
  }
  const telling: Telling = {
    ...setting,
    lot,
    enclosed(fileId, otherwise) {
      const index = enclosures.findIndex(one => one.fileId === fileId);
      return [index < 0 ? warning(otherwise) : `Document ${index + 1}`];
    },
  };
  const section: Section = {
    reference: itp.reference,
    bookmark: [title],
    enclosures,
    document: {
      eyebrow: dotted(company.name, 'Lot record', itp.reference),
      title,
      badge: VERDICTS[verdict.is],
      footer: dotted(project.name, title),
      pageMark,
      blocks: [
        verdictNotice(verdict),
        {
          kind: 'facts',
          facts: [
            { label: 'Project', lines: [project.name, project.siteAddress] },
            templateFact(itp),
            { label: 'As at', lines: [time(asAt)] },
            locationKey(place) !== locationKey(itp.location) && {
              label: 'Location as signed',
              lines: [itp.location, quiet('Since renamed or moved')],
            },
            ...planFacts(itp, itp.details),
          ],
        },
        ...lotTables(telling),
        repairPhotos(telling),
      ],
    },
  };
  return { section, verdict, place, plan: itp.name, reference: itp.reference };
}

/** A re-inspection or correction is told in the record of the ITP that it follows from. */
async function firstItp(
  { itpId }: LotRecordChoices,
  { reader, project }: DocumentSource,
) {
  const [first] = await readFamily(reader, itpId);
  const itp = first && (await reader.get(itpType, first.itpId));
  if (itp?.projectId !== project.id) {
    throw refuse.notFound('That ITP');
  }
  if (itp.withdrawn) {
    throw refuse.invalid('This ITP is withdrawn, so it has no lot record.');
  }
  return itp;
}

export const lotRecord: ReportKind<LotRecordChoices> = {
  name: 'lot-record',
  reads: itpType,
  fields: lotRecordFields,
  title: async (choices, source) =>
    dotted('Lot record', itpTitle(await firstItp(choices, source))),
  async describe(choices, source) {
    const { id } = await firstItp(choices, source);
    const lot = await readClientsLot(source.reader, id);
    return { sections: [lotSection(lot, await settingOf(source)).section] };
  },
};

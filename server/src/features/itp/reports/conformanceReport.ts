import {
  conformanceFields,
  dotted,
  formatDay,
  grouped,
  itpSummaryType,
  itpType,
  levelsOf,
  locationOf,
  readLocationTree,
  refuse,
  siteDate,
  type ConformanceChoices,
  type LocationTree,
} from '@site-records/domain';
import type { Fact } from '../../../pdf/document';
import type { ReportKind, Section } from '../../../reports/reportKind';
import type { DocumentSource } from '../../../sealing/sealable';
import type { Lot } from '../itpLot';
import { readClientsLot } from './clientsLot';
import { conformanceIndex, type IndexedLot } from './conformanceIndex';
import { lotSection, settingOf } from './lotRecord';

const MOST_NAMED = 6;

const noLots = () =>
  refuse.invalid(
    'No lot fits these choices. Choose more locations, templates or days.',
  );

/** The register lines of the chosen lots' own ITPs, in the order of their locations. */
async function chosenLines(
  { locationIds, templateIds }: ConformanceChoices,
  { reader, project }: DocumentSource,
  locations: LocationTree,
) {
  const inside = new Set(
    locationIds.flatMap(id => locations.within(id)).map(one => one.id),
  );
  const order = new Map(locations.all.map((one, index) => [one.id, index]));
  const lines = await reader.list(itpSummaryType, { projectId: project.id });
  return lines
    .filter(line => !line.previousItpId && line.status !== 'withdrawn')
    .filter(line => !templateIds[0] || templateIds.includes(line.templateId))
    .map(line => ({ line, id: locationOf(line) ?? '' }))
    .filter(({ id }) => !locationIds[0] || inside.has(id))
    .sort(
      (a, b) =>
        (order.get(a.id) ?? order.size) - (order.get(b.id) ?? order.size) ||
        a.line.createdAt.localeCompare(b.line.createdAt),
    )
    .map(({ line }) => line);
}

/** Whether it was started, or had a stage signed, on one of the days. */
const hasWorkOn = (
  { from, to }: ConformanceChoices,
  lot: Lot,
  timeZone: string,
) =>
  lot.inspections
    .flatMap(({ itp, stages }) => [
      itp.createdAt,
      ...stages.flatMap(({ result }) => result?.signedAt ?? []),
    ])
    .some(instant => {
      const date = from || to ? siteDate(instant, timeZone) : '';
      return (!from || date >= from) && (!to || date <= to);
    });

function some(names: string[], all: string): string {
  const more = names.length - MOST_NAMED;
  const named = names.slice(0, MOST_NAMED).join('; ');
  return more > 0 ? `${named}; and ${more} more` : named || all;
}

function coverage(
  { locationIds, templateIds, from, to }: ConformanceChoices,
  locations: LocationTree,
  lots: readonly IndexedLot[],
): Fact {
  const places = locationIds.flatMap(id => locations.get(id)?.fullName ?? []);
  const plans = templateIds[0]
    ? [...grouped(lots, lot => lot.plan).keys()]
    : [];
  const days = [from && `from ${formatDay(from)}`, to && `to ${formatDay(to)}`];
  return {
    label: 'Covers',
    lines: [
      some(places, 'All locations'),
      some(plans, 'All plans'),
      !!(from || to) && `Work ${days.filter(Boolean).join(' ')}`,
    ],
  };
}

export const conformanceReport: ReportKind<ConformanceChoices> = {
  name: 'conformance',
  reads: itpType,
  fields: conformanceFields,
  async title(choices, source) {
    const { from, to, locationIds } = choices;
    if (from && to && from > to) {
      throw refuse.invalid('“From” is after “To”. Swap the dates.');
    }
    const locations = await readLocationTree(source.reader, source.project.id);
    if ((await chosenLines(choices, source, locations)).length === 0) {
      throw noLots();
    }
    const only = locationIds.length === 1 && locations.get(locationIds[0]);
    return dotted(
      'Conformance report',
      source.project.name,
      only && only.fullName,
    );
  },
  async describe(choices, source) {
    const setting = await settingOf(source);
    const lines = await chosenLines(choices, source, setting.locations);
    const sections: Section[] = [];
    const lots: IndexedLot[] = [];
    for (const [done, { itpId }] of lines.entries()) {
      await source.progress(done, lines.length);
      const lot = await readClientsLot(source.afresh().reader, itpId);
      if (hasWorkOn(choices, lot, setting.timeZone)) {
        const at = lots.length;
        const { section, ...told } = lotSection(
          lot,
          setting,
          `Lot record ${at + 1}`,
        );
        const bookmark = [...levelsOf(told.place), `${at + 1}. ${told.plan}`];
        sections.push({ ...section, bookmark });
        lots.push({ ...told, at });
      }
    }
    if (lots.length === 0) {
      throw noLots();
    }
    const covers = coverage(choices, setting.locations, lots);
    return {
      sections,
      index: spread => conformanceIndex(lots, covers, setting, spread),
    };
  },
};

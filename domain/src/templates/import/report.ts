import type { ChecklistItem } from '../../itp';
import type { ImportedTemplate } from './buildTemplate';

/** Ids say nothing about the file. */
const withoutId = <T extends { id: string }>({ id: _, ...rest }: T) => rest;

/** An import as the command line prints it: parties by name, and each item with its points and suggested limits. */
export function importReport({ suggestions, ...imported }: ImportedTemplate) {
  function itemOf({ points = [], table, ...item }: ChecklistItem) {
    const named = points.filter(point => point.party);
    return {
      ...withoutId(item),
      points: Object.fromEntries(named.map(one => [one.party, one.codes])),
      point: points.find(point => !point.party)?.codes,
      table: table && { ...table, columns: table.columns.map(withoutId) },
      suggestedMeasurement: suggestions.get(item.id),
    };
  }
  return {
    ...imported,
    parties: imported.parties.map(party => party.name),
    doesWork: imported.parties.find(party => party.doesWork)?.name ?? null,
    details: imported.details.map(withoutId),
    stages: imported.stages.map(stage => ({
      ...withoutId(stage),
      items: stage.items.map(itemOf),
    })),
  };
}

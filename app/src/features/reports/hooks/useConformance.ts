import {
  conformanceFields,
  itpSummaryType,
  projectType,
  reportFields,
  type ConformanceChoices,
} from '@site-records/domain';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useLocations } from '../../../hooks/useLocations';
import { useRead } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { useMakeReport } from './useMakeReport';

const fields = { ...conformanceFields, ...reportFields };

/** The templates that the project's ITPs follow, by name. */
async function readPlans(records: LocalRecords, projectId: string) {
  const lines = await records.list(itpSummaryType, { projectId });
  const names = new Map(
    lines
      .filter(line => line.status !== 'withdrawn')
      .map(line => [line.templateId, line.name]),
  );
  return [...names].sort(([, a], [, b]) => a.localeCompare(b));
}

export function useConformance() {
  const { projectId, locationId } = useParams<'ConformanceReport'>();
  const make = useMakeReport(projectId);
  const form = useFieldsForm<ConformanceChoices & { withoutPhotos: boolean }>({
    fields,
    initial: {
      locationIds: locationId ? [locationId] : [],
      templateIds: [],
      from: null,
      to: null,
      withoutPhotos: false,
    },
    onSubmit: choices => make('conformance', choices),
  });
  return {
    form,
    project: useRecord(projectType, projectId).data,
    locations: useLocations(projectId),
    plans: useRead(readPlans, projectId).data,
    toggle(list: 'locationIds' | 'templateIds', id: string) {
      const others = form.values[list].filter(one => one !== id);
      const had = others.length < form.values[list].length;
      form.set(list, had ? others : [...others, id]);
    },
    back: useGo().back,
  };
}

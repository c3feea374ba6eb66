import { counted, incidentType } from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

export const summariseIncidents = async (
  records: LocalRecords,
  projectId: string,
) =>
  counted(
    await records.count(incidentType, {
      projectId,
      statuses: ['reported', 'investigating'],
    }),
    'open incident',
  );

/** The latest to have happened comes first. */
export const readIncidents = async (records: LocalRecords, projectId: string) =>
  (await records.list(incidentType, { projectId })).sort((a, b) =>
    a.occurredAt < b.occurredAt ? 1 : -1,
  );

import { defineRecord, field, STAFF, type RecordOf } from '../records';

export const OBSERVATION_TYPES = {
  quality: 'Quality',
  safety: 'Safety',
  positive: 'Positive',
};

const fields = {
  projectId: field.project(),
  type: field.choice('Type', OBSERVATION_TYPES),
  note: field.text('Note', { long: true }),
  photoIds: field.files('Photos', 'photo'),
  defectId: field.ref('Linked defect', 'defect').optional(),
};

export type Observation = RecordOf<typeof fields>;

const title = ({ type }: Observation) =>
  `${OBSERVATION_TYPES[type]} observation`;

export const observationType = defineRecord(fields, {
  table: 'observation',
  noun: 'observation',
  title,
  writers: STAFF,
  withdrawable: true,
  diary: observation => [
    {
      key: 'recorded',
      kind: 'observation',
      at: observation.createdAt,
      by: observation.createdBy,
      photoIds: observation.photoIds,
      describe: () => ({ title: title(observation), detail: observation.note }),
    },
  ],
});

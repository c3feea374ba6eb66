import { newInductionCode, RESTORE_DAYS, type Project } from './project';

const DAY_MS = 24 * 60 * 60_000;

/** Whether it is still offered to people: active or archived. */
export const isListedProject = ({ status }: Pick<Project, 'status'>) =>
  status !== 'deleted' && status !== 'erased';

/** When a deleted project's records and files go for good. Null for any other project. */
export const erasureTime = ({ status, deletedAt }: Project): string | null =>
  status === 'deleted' && deletedAt
    ? new Date(Date.parse(deletedAt) + RESTORE_DAYS * DAY_MS).toISOString()
    : null;

/** All that is kept of an erased project: who deleted it, and when. */
export const erasedProject = (project: Project): Project => ({
  ...project,
  name: 'Erased project',
  siteAddress: '',
  startDate: null,
  timeZone: 'UTC',
  inductionCode: newInductionCode(),
  status: 'erased',
  edits: undefined,
});

/** Keyboards curl quotes and change case, and nobody can see a doubled space. */
const asTyped = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

export const namesProject = (typed: string, { name }: Pick<Project, 'name'>) =>
  asTyped(typed) === asTyped(name);

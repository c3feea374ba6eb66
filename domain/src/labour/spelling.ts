import {
  defineRecord,
  derivedId,
  field,
  notInDiary,
  STAFF,
  type RecordOf,
  type RecordReader,
} from '../records';
import { looseName } from '../safety/looseName';

export const NAME_LISTS = { firms: 'Firms', plant: 'Plant' };

export type NameList = keyof typeof NAME_LISTS;

const fields = {
  projectId: field.project(),
  list: field.choice('List', NAME_LISTS).fixed(),
  name: field.text('Spelling').fixed(),
  /** Empty once the merge is undone. */
  sameAs: field.note('Merged into', { long: false }),
};

export type Spelling = RecordOf<typeof fields>;

export const spellingId = ({
  projectId,
  list,
  name,
}: Pick<Spelling, 'projectId' | 'list' | 'name'>) =>
  derivedId(projectId, `spelling ${list} ${looseName(name)}`);

/** Says that one name of a firm, or of plant, means another. Records keep what was typed, so a merge changes no day. */
export const spellingType = defineRecord(fields, {
  table: 'spelling',
  noun: 'merged spelling',
  title: spelling => spelling.name,
  writers: STAFF,
  derivedId: spellingId,
  diary: notInDiary,
});

/** The names of one list, after its merges. */
export class Names {
  private readonly merged = new Map<string, string>();

  constructor(readonly merges: readonly Pick<Spelling, 'name' | 'sameAs'>[]) {
    merges.forEach(one => this.merged.set(looseName(one.name), one.sameAs));
  }

  /** The name that a spelling stands for. */
  of(spelling: string): string {
    const path: string[] = [];
    let name = spelling.trim();
    while (!path.includes(name)) {
      path.push(name);
      name = this.merged.get(looseName(name)) ?? name;
    }
    // Two people apart can each merge one name into the other. Any name of that loop will do, so long as all agree.
    return path.slice(path.indexOf(name)).sort()[0] ?? name;
  }

  /** Equal for all the spellings of one name. */
  key = (spelling: string): string => looseName(this.of(spelling));
}

export type ProjectNames = Record<NameList, Names>;

export async function readNames(
  reader: RecordReader,
  projectId: string,
): Promise<ProjectNames> {
  const all = await reader.list(spellingType, { projectId });
  const namesOf = (list: NameList) =>
    new Names(all.filter(one => one.list === list && one.sameAs));
  return { firms: namesOf('firms'), plant: namesOf('plant') };
}

import { dotted, grouped } from '../records';
import { levelsOf, locationKey } from './names';

interface Branch {
  id: string;
  name: string;
  parentId: string | null;
  withdrawn?: boolean;
}

export interface PlacedLocation extends Branch {
  /** "Block A · Level 1 · Unit 3" */
  fullName: string;
  depth: number;
}

/** Text that sorts Unit 2 before Unit 10. */
const sortKey = (name: string) =>
  name.toLowerCase().replace(/\d+/g, digits => digits.padStart(12, '0'));

/** Sorts the locations that are side by side as the tree does. */
export const orderKey = ({
  projectId,
  parentId,
  name,
}: Pick<Branch, 'parentId' | 'name'> & { projectId: string }) =>
  `${parentId ?? projectId} ${[...sortKey(name)].slice(0, 200).join('')}`;

const ownKey = (name: string) => locationKey(levelsOf(name).at(-1) ?? name);

/** What a location is looked up by: the last level of its name, cut to what a database takes as a key. */
export const lookupKey = (name: string) =>
  [...ownKey(name)].slice(0, 100).join('');

/** A project's locations, each under its parent. */
export class LocationTree {
  /** Each after its parent, and in the order of their names. Withdrawn ones are left out. */
  readonly all: PlacedLocation[] = [];
  private readonly byId = new Map<string, PlacedLocation>();
  #byName?: Map<string, PlacedLocation[]>;

  constructor(locations: readonly Branch[]) {
    const ids = new Set(locations.map(({ id }) => id));
    const sorted = locations
      .map(one => ({ one, key: `${sortKey(one.name)}\n${one.id}` }))
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .map(({ one }) => one);
    const children = grouped(sorted, ({ parentId }) =>
      parentId && ids.has(parentId) ? parentId : null,
    );
    const place = (parent?: PlacedLocation) => {
      for (const one of children.get(parent?.id ?? null) ?? []) {
        const placed = {
          ...one,
          fullName: dotted(parent?.fullName, one.name),
          depth: parent ? parent.depth + 1 : 0,
        };
        this.byId.set(one.id, placed);
        if (!one.withdrawn) {
          this.all.push(placed);
        }
        place(placed);
      }
    };
    place();
  }

  get(id: string | null | undefined): PlacedLocation | undefined {
    return this.byId.get(id ?? '');
  }

  /** That location and everything in it or, given none, all of them. */
  within(id?: string | null): PlacedLocation[] {
    if (!id) {
      return this.all;
    }
    const top = this.get(id);
    const from = top ? this.all.indexOf(top) : -1;
    if (!top || from < 0) {
      return [];
    }
    const end = this.all.findIndex(
      (one, index) => index > from && one.depth <= top.depth,
    );
    return this.all.slice(from, end < 0 ? undefined : end);
  }

  /** Those of them that hold no others. */
  innermost(id?: string | null): PlacedLocation[] {
    return this.within(id).filter(
      (one, index, some) => some[index + 1]?.parentId !== one.id,
    );
  }

  private endingAs(text: string) {
    this.#byName ??= grouped(this.all, one => ownKey(one.name));
    return this.#byName.get(ownKey(text)) ?? [];
  }

  /** The location with this full name. */
  named(fullName: string): PlacedLocation | undefined {
    const key = locationKey(fullName);
    return this.endingAs(fullName).find(
      one => locationKey(one.fullName) === key,
    );
  }

  /** Those that some text may mean: the one with that full name, or else each whose name ends so. */
  meantBy(text: string): PlacedLocation[] {
    const exact = this.named(text);
    const ending = ` · ${locationKey(text)}`;
    return exact
      ? [exact]
      : this.endingAs(text).filter(one =>
          locationKey(one.fullName).endsWith(ending),
        );
  }

  /** The location that some text means, if it can mean only one. */
  find(text: string): PlacedLocation | undefined {
    const [only, ...others] = this.meantBy(text);
    return others.length === 0 ? only : undefined;
  }
}

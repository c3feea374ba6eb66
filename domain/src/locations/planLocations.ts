import { refuse } from '../errors';
import { derivedId, dotted } from '../records';
import { firstLocationId, levelsOf, locationKey } from './names';
import type { LocationTree } from './tree';

export interface NewLocation {
  id: string;
  name: string;
  parentId: string | null;
  fullName: string;
}

/** Works out what must be added to a project's locations, and gives each the id that any other device would. */
export class LocationPlan {
  private readonly planned = new Map<string, NewLocation>();

  constructor(
    private readonly tree: LocationTree,
    private readonly projectId: string,
  ) {}

  /** Each after the one that it is in. */
  get added(): NewLocation[] {
    return [...this.planned.values()];
  }

  /** The location of this name in `parent`, which is added unless it is there. */
  private child(name: string, parent?: NewLocation): NewLocation {
    const fullName = dotted(parent?.fullName, name);
    const key = locationKey(fullName);
    const known = this.tree.named(fullName) ?? this.planned.get(key);
    if (known) {
      return known;
    }
    let id = firstLocationId(this.projectId, fullName);
    // A location that has been renamed, moved or withdrawn keeps the id of its first name.
    while (this.tree.get(id)) {
      id = derivedId(id, 'again');
    }
    const added = { id, name, parentId: parent?.id ?? null, fullName };
    this.planned.set(key, added);
    return added;
  }

  /** The last of these names, each of which is in the one before. */
  path(names: readonly string[], insideId?: string | null) {
    return names.reduce<NewLocation | undefined>(
      (parent, name) => this.child(name, parent),
      this.tree.get(insideId),
    );
  }

  /** The location that a typed lot means. A new one goes inside the location that its name starts with, if any. */
  lot(text: string): NewLocation {
    const [meant, other] = this.tree.meantBy(text);
    if (meant && other) {
      throw refuse.invalid(
        `“${text}” may be ${meant.fullName} or ${other.fullName}. Choose it from the list, or type its full name.`,
      );
    }
    const levels = levelsOf(text);
    const parent = this.tree.find(dotted(...levels.slice(0, -1)));
    return (
      meant ?? this.child((parent && levels.at(-1)) || text.trim(), parent)
    );
  }
}

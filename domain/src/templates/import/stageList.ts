import { refuse } from '../../errors';
import {
  MOST_PARTIES,
  partiesWith,
  type ChecklistItem,
  type ItemPoint,
  type Party,
  type Stage,
} from '../../itp';
import { LIMITS } from '../../records';
import { blankStage, withPoint } from '../blanks';
import { partTitle } from '../editing';
import { folded } from '../files/grid';
import { mergedPoints, withItemPoints } from '../points';
import { codesInText, pointOfCodes } from './codes';
import type { ImportRemark } from './remarks';
import { stageTitle } from './titles';

/** A stage as it is gathered. */
interface Run {
  /** Of the section that it is all or part of. Empty in a file with none. */
  title: string;
  /** It follows a hold point within its section. */
  later: boolean;
  items: ChecklistItem[];
  /** From its title's row, or a hold-point line, and not from any one item. */
  points: ItemPoint[];
  held: boolean;
}

/** Items in the file's order, cut into stages at each title and after each hold point. */
export class StageList {
  private readonly runs: Run[] = [];
  private readonly names = new Map<string, string>();
  /** A title that no item has come under yet. */
  private waiting?: {
    text: string;
    points: ItemPoint[];
    unused?: ImportRemark;
  };
  private sections = 0;

  constructor(
    columnParties: readonly string[],
    private readonly worker: string | null,
    private readonly onUnused: (remark: ImportRemark) => void,
  ) {
    columnParties.forEach(name => this.partyNamed(name));
  }

  private get open() {
    return this.runs.at(-1);
  }

  get begun(): boolean {
    return !!(this.open ?? this.waiting);
  }

  /** The item that a row with no item of its own adds to. */
  get lastItem(): ChecklistItem | undefined {
    return this.waiting ? undefined : this.open?.items.at(-1);
  }

  get title(): string {
    return this.waiting
      ? stageTitle(this.waiting.text, this.sections + 1)
      : (this.open?.title ?? '');
  }

  /** A party is spelt as it first was. */
  private partyNamed(name: string): string {
    if (name && !this.names.has(folded(name))) {
      if (this.names.size === MOST_PARTIES) {
        throw refuse.tooLarge(
          `A template is limited to ${MOST_PARTIES} parties, and “${name.slice(0, 60)}” is one more. Check which columns hold a party’s codes.`,
        );
      }
      this.names.set(folded(name), name);
    }
    return this.names.get(folded(name)) ?? '';
  }

  private named(points: readonly ItemPoint[]): ItemPoint[] {
    return points.map(one => ({ ...one, party: this.partyNamed(one.party) }));
  }

  /** A title with no items is dropped, and a hold point on it is never dropped silently. */
  private dropWaiting(): void {
    const { unused, points = [] } = this.waiting ?? {};
    const held = partiesWith('H', [{ points }]).length > 0;
    if (unused) {
      this.onUnused(held ? { ...unused, mayBeHold: true } : unused);
    }
    this.waiting = undefined;
  }

  startSection(text: string, unused?: ImportRemark): void {
    if (
      text !== this.waiting?.text &&
      (this.waiting || text !== this.open?.title)
    ) {
      this.dropWaiting();
      const title = stageTitle(text, this.sections);
      if (folded(title) !== folded(this.open?.title)) {
        this.waiting = { text, points: [], unused };
      }
    }
    const codes = codesInText(text);
    if (codes.length > 0) {
      this.addPoints([{ party: '', codes }]);
    }
  }

  /** Gives points to the stage as a whole. With `ends`, a hold among them ends it. */
  addPoints(points: readonly ItemPoint[], ends = false): void {
    const stage = this.waiting ?? this.open;
    if (stage) {
      stage.points = mergedPoints([...stage.points, ...this.named(points)]);
    }
    if (ends && !this.waiting) {
      this.endIfHeld(points);
    }
  }

  private endIfHeld(points: readonly ItemPoint[]): void {
    if (this.open && points.length > 0) {
      this.open.held ||= partiesWith('H', [{ points }]).some(
        name => this.partyNamed(name) !== this.worker,
      );
    }
  }

  private runFor(where: string): Run {
    const { open, waiting } = this;
    if (open && !waiting && !open.held) {
      return open;
    }
    if (this.runs.length === LIMITS.stages) {
      throw refuse.tooLarge(
        `A template is limited to ${LIMITS.stages} stages, and ${where} starts another. Split the file, or check which column holds the stage.`,
      );
    }
    const run = {
      title: this.title,
      later: !!open && !waiting,
      items: [],
      points: waiting?.points ?? [],
      held: false,
    };
    this.sections += Number(!run.later);
    this.runs.push(run);
    this.waiting = undefined;
    return run;
  }

  addItems(items: readonly ChecklistItem[], where: string): void {
    const run = this.runFor(where);
    if (run.items.push(...items) > LIMITS.stageItems) {
      throw refuse.tooLarge(
        `A stage is limited to ${LIMITS.stageItems} items, and “${(run.title || 'Inspection').slice(0, 80)}” has more. Split it into stages.`,
      );
    }
  }

  /** Gives points to items that were just added. With `ends`, a hold among them ends the stage. */
  point(items: ChecklistItem[], points: ItemPoint[], ends: boolean): void {
    for (const item of points.length > 0 ? items : []) {
      item.points = mergedPoints([
        ...(item.points ?? []),
        ...this.named(points),
      ]);
    }
    if (ends) {
      this.endIfHeld(points);
    }
  }

  /** The stages, without what their items' points ask of them. */
  finish(): { stages: Stage[]; parties: Party[] } {
    this.dropWaiting();
    const stages = this.runs.map(({ title, later, items, points }) => {
      const named = points.filter(point => point.party);
      const own = points.find(point => !point.party)?.codes ?? [];
      const whole = this.runs.length === 1 ? 'Inspection' : '';
      const stage = {
        ...blankStage(
          items.map((item, at) =>
            at === items.length - 1 && named.length > 0
              ? withItemPoints(item, [...(item.points ?? []), ...named])
              : item,
          ),
        ),
        id: `stage-${items[0]?.id}`,
        title: (!later && (title || whole)) || partTitle(title, items),
      };
      return withPoint(stage, pointOfCodes(own));
    });
    const parties = [...this.names.values()].map(name => ({
      name,
      doesWork: name === this.worker,
      us: false,
    }));
    return { stages, parties };
  }
}

import type { Project } from '../projects';
import type { MemberActor, RecordReader, SiteRecord } from '../records';

/** Something that waits for a member, or that they are waiting for. */
export interface TodayLine {
  /** Stable, and unique within its source and project. */
  key: string;
  /** Such as "Pre-pour · Lot 4". */
  title: string;
  /** Who or what else it concerns. The project's name is added. */
  detail: string;
  /** Set where it waits for someone else: their name. */
  waitingOn?: string;
  /** The instant since which it has waited. */
  since: string;
  /** The site's date by which it is due. */
  due?: string;
  /** A word beside it, such as "Opened". */
  flag?: string;
  /** What it opens. */
  table: string;
  record: SiteRecord;
}

export interface TodayContext {
  actor: MemberActor;
  project: Project;
  /** The site's date. */
  today: string;
  now: string;
}

/**
 * One kind of line, for the Today screen and the morning mail. `lines` runs for each active project whenever
 * a table that it read changes, so it finds what is open by an index, and never reads what is settled.
 */
export interface TodaySource {
  kind: string;
  /** What follows a count of them: "stages to verify". */
  many: string;
  /** Staff alone, unless given. */
  isFor?(actor: MemberActor): boolean;
  lines(reader: RecordReader, context: TodayContext): Promise<TodayLine[]>;
}

import type { Project } from '../projects';
import type {
  MemberActor,
  RecordReader,
  RecordWrite,
  SiteRecord,
} from '../records';
import type { Span } from '../time';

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
  /** Where it is about one day of the diary. */
  date?: string;
}

export interface TodayReader extends RecordReader {
  /** At least the records that have a diary entry within `span`. */
  inDiary(projectId: string, span: Span): Promise<RecordWrite[]>;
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
  lines(reader: TodayReader, context: TodayContext): Promise<TodayLine[]>;
  /** Those of no project. */
  companyLines?(reader: RecordReader, actor: MemberActor): Promise<TodayLine[]>;
}

export interface MorningMailReply {
  /** Whether the server sends mail at all. */
  offered: boolean;
  wanted: boolean;
}

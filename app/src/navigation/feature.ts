import {
  isStaff,
  may,
  type Action,
  type Actor,
  type RecordType,
  type SiteRecord,
  type TodayLine,
  type TodaySource,
} from '@site-records/domain';
import { createContext, useContext, type ComponentType } from 'react';
import type { Glyph } from '../components/Icon';
import type { Device } from '../infrastructure/di/device';
import type { LocalRecords } from '../infrastructure/records/localRecords';
import type { Tone } from '../pages/theme';
import type { Destination, RouteName, TabName } from './routes';

export interface ScreenEntry {
  name: RouteName;
  component: ComponentType;
  /** Its URL. Parameters that the path does not name go in the query. */
  path: string;
  title: string;
  /** The tab whose stack holds it; the first such screen is the tab's root. Without one it covers the tabs. */
  tab?: TabName;
  /**
   * In a wide window a `list` stays beside the screens that it opens, and a `whole` screen never stands beside one.
   * A screen that a section link leads to is a list unless it says otherwise.
   */
  wide?: 'list' | 'whole';
}

interface Offer {
  title: string;
  icon: Glyph;
  /** Lower comes first. */
  order: number;
  /** Who is offered it: whoever the access policy lets do this. Staff, unless given. */
  needs?: readonly [Action, RecordType];
}

export type Section =
  'quality' | 'safety' | 'documents' | 'diary' | 'team' | 'reports';

/** A way in from one of the project home's tiles. */
export interface SectionLink extends Offer {
  section: Section;
  to(projectId: string): Destination;
  /** Such as "19 ITPs". It must be a module-level function. */
  summary(records: LocalRecords, projectId: string): Promise<string>;
  /** Left out while its summary is empty, for what most projects never use. */
  optional?: boolean;
}

/** Offered by the project home's "+" and the diary's Add. `date` is the diary day being looked at. */
export interface Addition extends Offer {
  to(projectId: string, date?: string): Destination;
}

/** A row of a project's Reports screen. It leads to where the report's choices are made. */
export interface ReportLink extends Offer {
  detail: string;
  to(projectId: string): Destination;
}

export interface AccountLink extends Offer {
  inSidebar?: boolean;
  to: Destination;
}

/** How the diary draws one kind of entry. */
export interface DiaryLook {
  icon: Glyph;
  tone: Tone;
  /** What follows the count where a run folds into one row, such as "stages signed". Without it, the kind never folds. */
  many?: string;
  /** Whether `many` counts people, so that one who came twice is one. */
  ofPeople?: boolean;
  /** Another kind whose runs this one joins: "14 signed in, 2 inducted". */
  foldsWith?: string;
}

/** How Today draws one kind of line. */
export interface TodayLook {
  source: TodaySource;
  icon: Glyph;
  tone: Tone;
  /** Where a line leads, if not to its record's screen. */
  to?(line: TodayLine): Destination;
}

/** What a feature adds to the app. Each exports one from its `index.ts`. */
export interface Feature {
  screens: readonly ScreenEntry[];
  sectionLinks?: readonly SectionLink[];
  reportLinks?: readonly ReportLink[];
  quickActions?: readonly Addition[];
  accountLinks?: readonly AccountLink[];
  /** Cards above the project home's tiles. */
  homeCards?: readonly ComponentType<{ projectId: string }>[];
  /** By the kind of diary entry. */
  diaryLooks?: Record<string, DiaryLook>;
  today?: readonly TodayLook[];
  /** Starts work that goes on behind the screens. Returns a function that stops it. */
  watch?(device: Device): () => void;
  /** By table: the screen that shows a record. */
  opens?: Record<string, { to(record: SiteRecord): Destination }['to']>;
}

export const FeaturesContext = createContext<readonly Feature[]>([]);

export const useFeatures = () => useContext(FeaturesContext);

/** What a member is offered, in order. */
export const offeredTo = <T extends Offer>(
  actor: Actor,
  offers: readonly T[],
): T[] =>
  offers
    .filter(({ needs }) => (needs ? may(actor, ...needs) : isStaff(actor)))
    .sort((a, b) => a.order - b.order);

import { projectType } from '../projects';
import { itpStageResultType, type ItpStageResult } from '../itp';
import {
  asBag,
  dotted,
  indexKeys,
  isBag,
  linksOf,
  matchesFilter,
  type Bag,
  type Fields,
  type RecordFilter,
  type RecordReader,
  type RecordType,
  type RecordWrite,
  type SiteRecord,
} from '../records';
import { siteDate } from '../time';
import { eachOf } from './values';

/** A record or a group within one, with its declaration. */
export interface Holder {
  fields: Fields;
  values: Bag;
}

export const projectIdOf = ({ type, record }: RecordWrite) =>
  indexKeys(type, record).projectId;

export const isOfProject = (type: RecordType) =>
  type === projectType || 'projectId' in type.fields;

export const ageKey = ({ record }: RecordWrite) => record.createdAt + record.id;

export const oldestFirst = (a: RecordWrite, b: RecordWrite) =>
  ageKey(a) < ageKey(b) ? -1 : 1;

/** A group's first text: a stage's title, an item's wording, a revision's label. */
export function captionOf({ fields, values }: Holder, long = true): string {
  const [name = ''] =
    Object.entries(fields).find(
      ([, { is }]) =>
        is.shape.kind === 'text' && !is.many && (long || !is.shape.long),
    ) ?? [];
  const caption = values[name];
  return typeof caption === 'string' ? caption : '';
}

function groupsById({ fields, values }: Holder, found: Map<string, Holder>) {
  for (const [name, field] of Object.entries(fields)) {
    const { shape } = field.is;
    if (shape.kind === 'group') {
      for (const one of eachOf(field, values[name]).filter(isBag)) {
        const group = { fields: shape.fields, values: one };
        if (typeof one.id === 'string' && !found.has(one.id)) {
          found.set(one.id, group);
        }
        groupsById(group, found);
      }
    }
  }
  return found;
}

/** The records that an archive may draw on, and what people call each. */
export class Catalogue implements RecordReader {
  private readonly byTable = new Map<string, Map<string, RecordWrite>>();
  private readonly groups = new WeakMap<Bag, Map<string, Holder>>();

  /** `homeZone` is the time zone of records that belong to no project. */
  constructor(readonly homeZone: string) {}

  add(one: RecordWrite): void {
    const { table } = one.type;
    const ofTable = this.byTable.get(table) ?? new Map<string, RecordWrite>();
    this.byTable.set(table, ofTable.set(one.record.id, one));
  }

  find(table: string, id: string): RecordWrite | undefined {
    return this.byTable.get(table)?.get(id);
  }

  /** For an id whose field does not say which table it is in. */
  findAnywhere(id: string): RecordWrite | undefined {
    return [...this.byTable.values()].find(table => table.has(id))?.get(id);
  }

  async get<R extends SiteRecord>(type: RecordType<R>, id: string) {
    return this.find(type.table, id)?.record as R | undefined;
  }

  async list<R extends SiteRecord>(
    type: RecordType<R>,
    filter: RecordFilter = {},
  ) {
    return [...(this.byTable.get(type.table)?.values() ?? [])]
      .filter(one => matchesFilter(one, filter))
      .map(one => one.record as R);
  }

  zoneOf(one: RecordWrite): string {
    const project = this.find(projectType.table, projectIdOf(one) ?? '');
    return project ? String(asBag(project.record).timeZone) : this.homeZone;
  }

  /** The site's day that a record is about. */
  dateOf(one: RecordWrite): string {
    const { date, signedAt, createdAt } = asBag(one.record);
    if (one.type.fields.date?.is.shape.kind === 'date' && date) {
      return String(date);
    }
    const at = one.type.diary(one.record)[0]?.at ?? signedAt ?? createdAt;
    return siteDate(String(at), this.zoneOf(one));
  }

  /** The record of the same project that this one is part of, as a stage is of its ITP. */
  parentOf(one: RecordWrite): RecordWrite | undefined {
    const id = one.type.partOf?.(one.record);
    const parent = id ? this.findAnywhere(id) : undefined;
    return parent &&
      parent !== one &&
      parent.type !== projectType &&
      projectIdOf(parent) === projectIdOf(one)
      ? parent
      : undefined;
  }

  /** "Slab on ground · Lot 4 · Set-out" */
  fullTitle(one: RecordWrite): string {
    return dotted(titleOf(this.parentOf(one)), titleOf(one));
  }

  /** Where a record's keys, such as a stage's or an item's id, are looked up: the nearest first. */
  scopesOf({ type, record }: RecordWrite): Holder[] {
    const own = { fields: type.fields, values: asBag(record) };
    const linked = linksOf(type.fields, record).records.flatMap(link => {
      const other = this.find(link.table, link.id);
      return other
        ? [{ fields: other.type.fields, values: asBag(other.record) }]
        : [];
    });
    return this.narrowed([own, ...linked], own);
  }

  /** Puts the groups that `holder` names first, so that an item is sought in its own stage. */
  narrowed(scopes: Holder[], { fields, values }: Holder): Holder[] {
    return Object.keys(fields)
      .filter(name => isKeyField(fields, name))
      .reduce((found, name) => {
        const group = this.groupIn(found, values[name]);
        return group ? [group, ...found] : found;
      }, scopes);
  }

  /** The name behind a key; empty if nothing has it. */
  nameOfKey(scopes: Holder[], key: unknown): string {
    const group = this.groupIn(scopes, key);
    const record = this.findAnywhere(String(key));
    return group ? captionOf(group) : titleOf(record);
  }

  private groupIn(scopes: Holder[], key: unknown): Holder | undefined {
    for (const scope of typeof key === 'string' ? scopes : []) {
      const groups =
        this.groups.get(scope.values) ?? groupsById(scope, new Map());
      this.groups.set(scope.values, groups);
      const group = groups.get(String(key));
      if (group) {
        return group;
      }
    }
    return undefined;
  }
}

/** A stage is always under its ITP here, so its title need not name the lot. */
const ownTitle = ({ type, record }: RecordWrite) =>
  type === itpStageResultType
    ? (record as ItpStageResult).stageTitle
    : type.title(record);

export const titleOf = (one: RecordWrite | undefined): string =>
  one ? dotted(one.record.withdrawn && 'Withdrawn', ownTitle(one)) : '';

/** Whether a field holds the id of a stage, an item or a record of any type. */
export const isKeyField = (fields: Fields, name: string) =>
  name.endsWith('Id') && fields[name]?.is.shape.kind === 'data';

import { projectType } from '../projects';
import {
  asBag,
  grouped,
  isId,
  type RecordType,
  type RecordWrite,
  type SiteRecord,
} from '../records';
import { fileType } from '../files';
import { findRecordType, RECORD_TYPES } from '../registry';
import { memberType } from '../team';
import { Catalogue, projectIdOf } from './catalogue';
import type { ArchiveSource } from './sources';
import { leavesOf } from './values';

/** An empty table stands for any. */
export type Ref = readonly [table: string, id: string];

export const refOf = ({ type, record }: RecordWrite): Ref => [
  type.table,
  record.id,
];

export const creatorOf = ({ record }: RecordWrite): Ref => [
  memberType.table,
  record.createdBy,
];

export const isOfProject = (type: RecordType) =>
  type === projectType || 'projectId' in type.fields;

/** Every record and file that a record names, by a declared link or by a bare id. */
function mentionsIn({ type, record }: RecordWrite): Ref[] {
  return leavesOf(type.fields, record).flatMap(
    ({ field, value, group }): Ref[] => {
      const [{ shape }, id] = [field.is, String(value)];
      switch (shape.kind) {
        case 'ref':
          return [[shape.table, id]];
        case 'file':
          return [[fileType.table, id]];
        case 'data':
          return isId(id) ? [[tableIn(group?.values ?? record), id]] : [];
        default:
          return [];
      }
    },
  );
}

const tableIn = (values: object) => String(asBag(values).table ?? '');

/** The record that this one may be a part of. */
export function parentRefs(one: RecordWrite): Ref[] {
  const key = one.type.partOf?.(one.record);
  return key ? mentionsIn(one).filter(([, id]) => id === key) : [];
}

/** Fetches records in batches, as they stood at the time of the export. Given a project, it finds nothing of another. */
export class RecordCache {
  /** `homeZone` is the time zone of records that belong to no project. */
  constructor(
    private readonly source: ArchiveSource,
    private readonly projectId: string | null,
    private readonly at: string,
    readonly homeZone: string,
  ) {}

  private asOf(type: RecordType, records: SiteRecord[]): RecordWrite[] {
    return records
      .map(record => ({
        type,
        record: type.asOf?.(record, this.at) ?? record,
      }))
      .filter(
        one =>
          !this.projectId || [null, this.projectId].includes(projectIdOf(one)),
      );
  }

  async *pages(type: RecordType) {
    for await (const page of this.source.pages(type)) {
      yield this.asOf(type, page);
    }
  }

  /** Leaves out what `asked` holds already, and adds the rest to it. */
  async find(refs: readonly Ref[], asked = new Set<string>()) {
    const fresh = refs.filter(
      ref => !asked.has(ref.join()) && asked.add(ref.join()),
    );
    const found: RecordWrite[][] = [];
    for (const [table, some] of grouped(fresh, ref => ref[0])) {
      const [known, ids] = [findRecordType(table), some.map(ref => ref[1])];
      for (const type of known ? [known] : RECORD_TYPES) {
        found.push(this.asOf(type, await this.source.find(type, ids)));
      }
    }
    return found.flat();
  }

  /** The records, in the order given, and a catalogue that can name all that they mention. */
  async open(refs: readonly Ref[]) {
    const asked = new Set<string>();
    let all = await this.find(refs, asked);
    let more = await this.find(
      all.flatMap(one => [creatorOf(one), ...mentionsIn(one)]),
      asked,
    );
    while (more.length > 0) {
      all = all.concat(more);
      more = await this.find(more.flatMap(parentRefs), asked);
    }
    const catalogue = new Catalogue(all, this.homeZone);
    return {
      catalogue,
      records: refs.flatMap(ref => catalogue.find(...ref) ?? []),
    };
  }
}

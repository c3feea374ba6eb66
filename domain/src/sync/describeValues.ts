import { FILE_FORMATS } from '../files';
import { projectType } from '../projects';
import {
  asBag,
  counted,
  declaredAt,
  dotted,
  findPart,
  isBag,
  isBlank,
  linksOf,
  rowCaption,
  type Bag,
  type Difference,
  type Field,
  type Fields,
  type RecordReader,
  type RecordType,
  type SiteRecord,
  type Withdrawals,
  type WithdrawnPart,
} from '../records';
import { findRecordType } from '../registry';
import { formatDay, siteDateTime } from '../time';

export interface DescribedValues {
  lines: string[];
  photoIds: string[];
}

/** The first row with this id, at any depth. */
function rowWithId(within: unknown, id: unknown): Bag | undefined {
  if (isBag(within) && within.id === id) {
    return within;
  }
  const parts = isBag(within) ? Object.values(within) : within;
  for (const part of Array.isArray(parts) ? parts : []) {
    const found = rowWithId(part, id);
    if (found) {
      return found;
    }
  }
  return undefined;
}

/** Puts one record's values, or a change to them, into the words that people read. */
export class ValueWording {
  private constructor(
    private readonly reader: RecordReader,
    private readonly timeZone: string,
    private readonly fields: Fields,
    private readonly record: Bag,
    /** Where the checklist items that its results name are worded. */
    private readonly checklist: unknown,
  ) {}

  /** `record` need only hold its links. */
  static async for(reader: RecordReader, type: RecordType, record: Bag) {
    const around: unknown[] = [record];
    let { projectId } = record;
    for (const { table, id } of linksOf(type.fields, record).records) {
      const linkedType = findRecordType(table);
      const linked = linkedType && (await reader.get(linkedType, id));
      around.push(linked);
      projectId ??= linked && asBag(linked).projectId;
    }
    const project = await reader.get(projectType, String(projectId));
    // Item ids are unique only within their stage.
    const stage = record.stageId && rowWithId(around, record.stageId);
    return new ValueWording(
      reader,
      project?.timeZone ?? 'UTC',
      type.fields,
      record,
      stage || around,
    );
  }

  /** A checklist item's wording, or the name of a table's column. */
  itemText(itemId: unknown): string {
    const { text, label } = rowWithId(this.checklist, itemId) ?? {};
    return String(text ?? label ?? itemId);
  }

  /** For the values of one item, since column ids are unique only within their table. */
  within(itemId: unknown): ValueWording {
    const { reader, timeZone, fields, record, checklist } = this;
    const { table } = (!!itemId && rowWithId(checklist, itemId)) || {};
    return table
      ? new ValueWording(reader, timeZone, fields, record, table)
      : this;
  }

  /** The row or checklist item that a changed value belongs to. */
  ownerOf({ path, of = '' }: Pick<Difference, 'path' | 'of'>): string {
    const [name = '', key, inner, , , columnId] = path.split('/');
    const shape = this.fields[name]?.is.shape;
    const isResult = shape?.kind === 'group' && 'itemId' in shape.fields;
    return isResult && inner
      ? dotted(
          this.itemText(key),
          columnId && this.within(key).itemText(columnId),
          of,
        )
      : of;
  }

  /** What a withdrawn file or row is called: "Photo", "Revision · B". */
  ofPart({ list, value }: Pick<WithdrawnPart, 'list' | 'value'>) {
    const { shape, label = '' } = declaredAt(this.fields, list)?.is ?? {};
    if (shape?.kind === 'group' && isBag(value)) {
      return {
        name: dotted(label.replace(/s$/, ''), rowCaption(shape.fields, value)),
        photoIds: [],
      };
    }
    const isPhoto =
      shape?.kind === 'file' && shape.fileKinds.every(kind => kind === 'photo');
    return isPhoto
      ? { name: 'Photo', photoIds: [String(value)] }
      : { name: 'File', photoIds: [] };
  }

  /** What a change withdraws or puts back. */
  private ofWithdrawals(patch: Withdrawals): DescribedValues {
    const { withdrawPart, putBackPart, withdrawn } = patch;
    const id = withdrawPart?.id ?? putBackPart;
    if (!id) {
      return { lines: withdrawn === false ? ['Put back'] : [], photoIds: [] };
    }
    const { withdrawnParts } = this.record as Partial<SiteRecord>;
    const part =
      findPart(this.fields, this.record, id) ??
      withdrawnParts?.find(one => one.id === id);
    const { name = 'one part', photoIds = [] } = part ? this.ofPart(part) : {};
    const line = withdrawPart
      ? dotted(`Withdraw: ${name}`, withdrawPart.reason)
      : `Put back: ${name}`;
    return { lines: [line], photoIds };
  }

  /** One field's value, without its label. */
  async ofValue({ is }: Field, value: unknown): Promise<DescribedValues> {
    const { shape } = is;
    const values: unknown[] = Array.isArray(value) ? value : [value];
    if (isBlank(value)) {
      return { lines: ['Empty'], photoIds: [] };
    }
    if (shape.kind === 'file') {
      const [kind = 'photo'] = shape.fileKinds;
      return {
        lines: [counted(values.length, FILE_FORMATS[kind].noun)],
        photoIds: kind === 'photo' ? values.map(String) : [],
      };
    }
    if (shape.kind === 'group' && values.every(isBag)) {
      return joined(
        await Promise.all(values.map(row => this.ofRow(shape.fields, row))),
      );
    }
    const words = await Promise.all(values.map(one => this.word(shape, one)));
    return { lines: [words.join(', ')], photoIds: [] };
  }

  /** One row of a list. One that holds lists of its own, as a stage does its items, goes by its caption. */
  async ofListed(declared: Field, row: unknown): Promise<DescribedValues> {
    const { shape } = declared.is;
    const fields = shape.kind === 'group' ? shape.fields : {};
    const caption = isBag(row) && rowCaption(fields, row);
    const holdsRows = Object.values(fields).some(
      ({ is }) => is.many && is.shape.kind === 'group',
    );
    return caption && holdsRows
      ? { lines: [caption], photoIds: [] }
      : this.ofValue(declared, row);
  }

  /** Each value that a change gives, with its label. In an update, a blank is something being `cleared`. */
  async ofPatch(
    fields: Fields,
    patch: Bag,
    { cleared = false } = {},
  ): Promise<DescribedValues> {
    const parts = [this.ofWithdrawals(patch)];
    for (const [name, declared] of Object.entries(fields)) {
      const { label, shape, many, setBy, secret, bookkeeping } = declared.is;
      const value = patch[name];
      const isKey = shape.kind === 'data' && /^id$|Id$/.test(name);
      const unspoken = isKey || secret || bookkeeping || setBy === 'server';
      const blank = cleared && !many ? value === undefined : isBlank(value);
      if (blank || value === false || unspoken) {
        continue;
      }
      const { lines, photoIds } = await this.ofValue(declared, value);
      parts.push({
        lines: shape.kind === 'group' ? lines : [`${label}: ${lines.join()}`],
        photoIds,
      });
    }
    return joined(parts);
  }

  private async ofRow(fields: Fields, row: Bag): Promise<DescribedValues> {
    const { lines, photoIds } = await this.within(row.itemId).ofPatch(
      fields,
      row,
    );
    if (row.columnId !== undefined && !isBlank(row.value)) {
      return {
        lines: [`${this.itemText(row.columnId)}: ${row.value}`],
        photoIds,
      };
    }
    const key = row.itemId ?? row.columnId;
    const item = key === undefined ? [] : [this.itemText(key)];
    const { removedPhotoIds: gone, removedRowIds: rowsGone } = row;
    const removal =
      Array.isArray(gone) &&
      gone.length > 0 &&
      `${counted(gone.length, 'photo')} removed`;
    const rowRemoval =
      Array.isArray(rowsGone) && `${counted(rowsGone.length, 'row')} removed`;
    return {
      lines: [dotted(...item, ...lines, removal, rowRemoval)],
      photoIds,
    };
  }

  private async word(shape: Field['is']['shape'], value: unknown) {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    switch (shape.kind) {
      case 'flag':
        return value ? 'Yes' : 'No';
      case 'choice':
        return shape.choices[text] ?? text;
      case 'date':
        return formatDay(text);
      case 'instant':
        return siteDateTime(text, this.timeZone);
      case 'ref': {
        const type = findRecordType(shape.table);
        const record = type && (await this.reader.get(type, text));
        return record ? type.title(record) : 'Not on this device';
      }
      default:
        return text;
    }
  }
}

const joined = (parts: readonly DescribedValues[]): DescribedValues => ({
  lines: parts.flatMap(part => part.lines),
  photoIds: [...new Set(parts.flatMap(part => part.photoIds))],
});

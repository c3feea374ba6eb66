import type { Fields, FileKind } from './field';
import { isBag } from './json';
import { asBag } from './recordType';

export interface RecordLink {
  table: string;
  id: string;
  label: string;
}

export interface FileLink {
  id: string;
  fileKinds: readonly FileKind[];
  label: string;
}

export interface Links {
  records: RecordLink[];
  files: FileLink[];
}

/** Every record and file that a record, or a change to one, refers to, at any depth. */
export function linksOf(
  fields: Fields,
  values: object,
  links: Links = { records: [], files: [] },
): Links {
  for (const [name, value] of Object.entries(asBag(values))) {
    const declared = fields[name]?.is;
    if (!declared) {
      continue;
    }
    const { shape, label } = declared;
    for (const one of Array.isArray(value) ? value : [value]) {
      if (shape.kind === 'group' && isBag(one)) {
        linksOf(shape.fields, one, links);
      } else if (shape.kind === 'ref' && typeof one === 'string') {
        links.records.push({ table: shape.table, id: one, label });
      } else if (shape.kind === 'file' && typeof one === 'string') {
        links.files.push({ id: one, fileKinds: shape.fileKinds, label });
      }
    }
  }
  return links;
}

import { FILE_FORMATS, fileType, type SiteFile } from '../files';
import { asBag, dotted, type FileKind, type RecordWrite } from '../records';
import { siteDate } from '../time';
import { captionOf, isKeyField, titleOf, type Catalogue } from './catalogue';
import { capitalised } from './names';
import { leavesOf, type Leaf } from './values';

export interface DescribedFile {
  id: string;
  /** Undefined if a record names it but this device has not heard of it. */
  file?: SiteFile;
  kind: FileKind;
  /** What it is, within its subject: "Set-out · Signature". */
  caption: string;
  date: string;
  sealed: boolean;
  /** The record whose folder it is in: an ITP, for a stage's PDF. */
  subject: RecordWrite;
}

function subjectOf(catalogue: Catalogue, one: RecordWrite): RecordWrite {
  const line = new Set([one]);
  for (const link of line) {
    line.add(catalogue.parentOf(link) ?? link);
  }
  return [...line].pop() ?? one;
}

/** What the group around a file says of it: the item that a photo shows, a drawing's revision. */
function qualifier(catalogue: Catalogue, one: RecordWrite, { group }: Leaf) {
  if (!group) {
    return '';
  }
  const { fields, values } = group;
  const key = Object.keys(fields).find(name => isKeyField(fields, name));
  return key
    ? catalogue.nameOfKey(catalogue.scopesOf(one), values[key])
    : captionOf(group, false);
}

/** A revision or a step in a history has a time of its own. */
function dateOf(catalogue: Catalogue, one: RecordWrite, { group }: Leaf) {
  const at =
    group &&
    leavesOf(group.fields, group.values).find(
      leaf => leaf.field.is.shape.kind === 'instant',
    );
  return at
    ? siteDate(String(at.value), catalogue.zoneOf(one))
    : catalogue.dateOf(one);
}

/** The files that a record shows. */
export const filesShownBy = (
  catalogue: Catalogue,
  one: RecordWrite,
): DescribedFile[] =>
  leavesOf(one.type.fields, one.record).flatMap(leaf => {
    const { shape, label, many } = leaf.field.is;
    if (shape.kind !== 'file') {
      return [];
    }
    const id = String(leaf.value);
    const file = catalogue.find(fileType.table, id)?.record as
      SiteFile | undefined;
    const kind = file?.kind ?? shape.fileKinds[0] ?? 'pdf';
    const sealed = id === asBag(one.record).pdfId && !!one.type.isLocked;
    const what = many ? capitalised(FILE_FORMATS[kind].noun) : label;
    const withdrawn = one.record.withdrawnParts?.some(part =>
      part.fileIds.includes(id),
    );
    return {
      id,
      file,
      kind,
      sealed,
      caption: dotted(
        withdrawn && 'Withdrawn',
        titleOf(one),
        qualifier(catalogue, one, leaf),
        !sealed && label !== 'PDF' && what,
      ),
      date: dateOf(catalogue, one, leaf),
      subject: subjectOf(catalogue, one),
    };
  });

/** A file that no record in the archive shows any more, such as a photo that was taken off an item. */
export function looseFile(
  catalogue: Catalogue,
  one: RecordWrite,
): DescribedFile {
  const file = one.record as SiteFile;
  const { id, kind } = file;
  const caption = capitalised(FILE_FORMATS[kind].noun);
  const date = catalogue.dateOf(one);
  return { id, file, kind, caption, date, sealed: false, subject: one };
}

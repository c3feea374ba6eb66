import { isBag, RECORD_TYPES, Refusal, sameValue } from '@site-records/domain';

/** Ends a user's text, and says which field holds it and which round of edits wrote it: "Cracked tile #defect.title-2". */
export const MARK = / #([\w.]+)-(\d+)/;

/** The keys that hold users' text inside a value whose parts are not declared. */
const WORDING = ['label', 'name', 'text', 'title'];

const withMark = (text, mark) => text && text.replace(MARK, '') + mark;

function markedData(value, mark) {
  if (Array.isArray(value)) {
    return value.map(row => markedData(row, mark));
  }
  return isBag(value)
    ? mapValues(value, (inner, key) =>
        WORDING.includes(key) && typeof inner === 'string'
          ? withMark(inner, mark)
          : markedData(inner, mark),
      )
    : value;
}

const mapValues = (bag, change) =>
  Object.fromEntries(
    Object.entries(bag).map(([key, value]) => [key, change(value, key)]),
  );

function marked(field, value, mark) {
  const { shape, setBy, secret } = field?.is ?? {};
  if (setBy !== 'anyone' || secret || !value) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(row => marked(field, row, mark));
  }
  if (shape.kind === 'group') {
    return mapValues(value, (inner, key) =>
      marked(shape.fields[key], inner, mark),
    );
  }
  return shape.kind === 'text' && typeof value === 'string'
    ? withMark(value, mark)
    : markedData(value, mark);
}

const blankFilled = ({ is }) =>
  is.setBy === 'anyone' && is.shape.long && 'Noted';

export const WRITTEN_TYPES = RECORD_TYPES.filter(type => type.writers.length);

/** Whether the rules allowed it. */
export const tried = writing =>
  writing.then(
    () => true,
    error => (error instanceof Refusal ? false : Promise.reject(error)),
  );

/** One update for each of a record's fields that holds users' text. */
export const rewordings = (type, record, round) =>
  Object.entries(type.fields)
    .map(([name, field]) => [
      name,
      marked(
        field,
        record[name] || blankFilled(field) || record[name],
        ` #${type.table}.${name}-${round}`,
      ),
    ])
    .filter(([name, value]) => !sameValue(value, record[name]))
    .map(([name, value]) => ({ [name]: value }));

/** Marks all the text that can be edited, in every record of every type. */
export async function rewordEverything({ records, writer }, round) {
  for (const type of WRITTEN_TYPES) {
    for (const record of await records.list(type)) {
      for (const update of rewordings(type, record, round)) {
        await tried(writer.update(type, record, update));
      }
    }
  }
}

/** Each marked text in the fields that can be edited. */
export async function markedTexts({ records }) {
  const texts = [];
  for (const type of WRITTEN_TYPES) {
    for (const record of await records.list(type)) {
      const editable = Object.keys(type.fields).filter(
        name => type.fields[name].is.setBy === 'anyone',
      );
      JSON.stringify(
        editable.map(name => record[name]),
        (_key, value) =>
          typeof value === 'string' && MARK.test(value)
            ? texts.push(value)
            : value,
      );
    }
  }
  return texts;
}

/** Each kind of write that a record's declaration allows, as `[name, write(device)]`. */
export function writesTo(type, { id, ...record }, round) {
  const update = payload => async device =>
    device.writer.update(type, await device.records.get(type, id), payload);
  const statuses = Object.keys(type.fields.status?.is.shape.choices ?? {});
  return [
    [
      'create',
      ({ writer }) => writer.create(type, { ...record, seq: undefined }),
    ],
    ...rewordings(type, record, round)
      .slice(0, 1)
      .map(payload => ['edit', update(payload)]),
    ...[...statuses.filter(one => one !== record.status), record.status]
      .filter(status => statuses.includes(status))
      .map(status => [status, update({ status })]),
    ...(type.withdrawable
      ? [
          ['withdraw', update({ withdrawn: true, withdrawnReason: 'Mistake' })],
          ['put back', update({ withdrawn: false })],
        ]
      : []),
  ];
}

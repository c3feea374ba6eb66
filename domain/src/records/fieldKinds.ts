import Joi from 'joi';
import {
  Field,
  objectSchema,
  type Fields,
  type FieldShape,
  type FileKind,
  type InputsOf,
  type ValuesOf,
} from './field';
import { LIMITS } from './limits';
import {
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  keySchema,
  stringThat,
  textSchema,
} from './schemas';

const of = <Value, Input = Value>(
  label: string,
  shape: FieldShape,
  schema: Joi.Schema,
) =>
  new Field<Value, Input>({
    label,
    shape,
    schema,
    many: false,
    required: true,
    setBy: 'anyone',
  });

const filledText = stringThat(
  text => /\S/.test(text),
  'is required',
  textSchema,
);

interface Size {
  min?: number;
  max: number;
}

/** A list, empty unless given or unless `min` asks for more. Rows with ids must differ by id. */
function list<Value, Input>(
  item: Field<Value, Input>,
  { min = 0, max }: Size,
): Field<Value[], Input[]> {
  const { label, shape, schema } = item.is;
  const items = Joi.array()
    .min(min)
    .message('{#label}: add at least {#limit}')
    .max(max)
    .message('{#label}: the limit is {#limit}');
  const keyed = shape.kind === 'group' && 'id' in shape.fields;
  // Joi compares rows by path pair by pair; a set keeps long lists linear.
  const distinct = items.items(schema).custom((rows: unknown[], helpers) => {
    const keys = keyed ? rows.map(row => (row as { id: string }).id) : rows;
    return new Set(keys).size === rows.length
      ? rows
      : helpers.message({ custom: '{#label} holds the same one twice' });
  });
  return new Field<Value[], Input[]>({
    label,
    shape,
    many: true,
    schema: distinct,
    required: min > 0,
    setBy: 'anyone',
    initial: () => [],
  });
}

const group = <F extends Fields>(label: string, fields: F) =>
  of<ValuesOf<F>, InputsOf<F>>(
    label,
    { kind: 'group', fields },
    objectSchema(fields),
  );

const file = (label: string, ...fileKinds: FileKind[]) =>
  of<string>(label, { kind: 'file', fileKinds }, idSchema);

const ref = (label: string, table: string) =>
  of<string>(label, { kind: 'ref', table }, idSchema);

/** With `happened`, it cannot be dated ahead. */
const instant = (label: string, { happened = false } = {}) =>
  of<string>(label, { kind: 'instant', happened }, instantSchema);

const key = (label = 'Id') => of<string>(label, { kind: 'data' }, keySchema);

/** What every entry of a log has, besides its own fields. */
const entryFields = {
  id: key(),
  at: new Field({ ...instant('Time').is, required: false }),
  by: ref('By', 'member').serverSet(),
};

export type EntryOf<F> = ValuesOf<F & typeof entryFields>;

/** Entries that only append. Each gets its author from the change, and its time too unless it brings one. */
function log<F extends Fields>(label: string, fields: F, max = 10_000) {
  type Input = InputsOf<F & typeof entryFields>;
  return list(group(label, { ...entryFields, ...fields }), { max }).mergedBy<
    Input[]
  >((current = [], incoming, { origin }) => {
    const known = new Set(current.map(entry => entry.id as unknown));
    const added = incoming
      .filter(entry => !known.has(entry.id))
      .map(entry => ({ at: origin.at, ...entry, by: origin.stamp.by }));
    return [...current, ...added] as EntryOf<F>[];
  });
}

/** The kinds of field. Each is required unless it says otherwise, or `.optional()` or `.orElse()` follows. */
export const field = {
  group,
  list,
  log,
  key,
  ref,
  file,
  instant,
  text: (label: string, { long = false } = {}) =>
    of<string>(label, { kind: 'text', long }, filledText),
  /** Text that may be left empty. */
  note: (label: string, { long = true } = {}) =>
    of<string>(label, { kind: 'text', long }, textSchema.allow('')).orElse(
      () => '',
    ),
  email: (label: string) => of<string>(label, { kind: 'email' }, emailSchema),
  date: (label: string, { happened = false } = {}) =>
    of<string>(label, { kind: 'date', happened }, dateSchema),
  /** False unless given. */
  flag: (label: string) =>
    of<boolean>(label, { kind: 'flag' }, Joi.boolean()).orElse(() => false),
  number: (label: string, schema = Joi.number()) =>
    of<number>(label, { kind: 'number', whole: false }, schema),
  count: (label: string, max = Number.MAX_SAFE_INTEGER) =>
    of<number>(
      label,
      { kind: 'number', whole: true },
      Joi.number().integer().min(0).max(max),
    ),
  /** `choices` gives each stored value the words that people read. */
  choice: <Key extends string>(label: string, choices: Record<Key, string>) =>
    of<Key>(
      label,
      { kind: 'choice', choices },
      Joi.string().valid(...Object.keys(choices)),
    ),
  project: () => ref('Project', 'project').fixed(),
  member: (label: string) => ref(label, 'member'),
  /** Files that add up: two devices' additions both stay. */
  files: (label: string, ...fileKinds: FileKind[]) =>
    list(file(label, ...fileKinds), { max: LIMITS.itemPhotos })
      .withdrawable()
      .mergedBy<string[]>((current = [], incoming) => [
        ...new Set([...current, ...incoming]),
      ]),
  /** Anything that the other kinds don't describe. */
  data: <Value>(label: string, schema: Joi.Schema) =>
    of<Value>(label, { kind: 'data' }, schema),
};

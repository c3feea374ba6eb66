import Joi from 'joi';
import type { Merge } from './merge';

export type FileKind = 'photo' | 'pdf' | 'signature' | 'drawing';

/** What a field holds. Forms, reference checks, conflicts and CSV columns all work from this. */
export type FieldShape =
  | { kind: 'text'; long: boolean }
  | { kind: 'email' | 'flag' | 'data' }
  | {
      kind: 'date' | 'instant';
      happened?: boolean;
      /** The HH:mm that a date given alone stands for. */
      usualTime?: string;
    }
  | { kind: 'number'; whole: boolean }
  | { kind: 'choice'; choices: Readonly<Record<string, string>> }
  | { kind: 'ref'; table: string }
  | { kind: 'file'; fileKinds: readonly FileKind[] }
  | { kind: 'group'; fields: Fields };

interface FieldParts<Value, Input> {
  label: string;
  shape: FieldShape;
  /** Whether it holds a list of its shape. */
  many: boolean;
  schema: Joi.Schema;
  required: boolean;
  setBy: 'anyone' | 'creator' | 'server';
  secret?: boolean;
  addedLater?: boolean;
  withdrawable?: boolean;
  bookkeeping?: boolean;
  initial?(): Value;
  merge?(current: Value | undefined, incoming: Input, merge: Merge): Value;
}

const BLANK = Joi.alternatives(Joi.valid('', null), Joi.array().length(0));

/** One field of a record. `Value` is what is stored, and `Input` what a change may carry. */
export class Field<Value = unknown, Input = Value> {
  constructor(readonly is: Readonly<FieldParts<Value, Input>>) {}

  /** May be null, and is null unless given. */
  optional(): Field<Value | null, Input | null> {
    const { label, shape, many, setBy, secret, schema } = this.is;
    return new Field<Value | null, Input | null>({
      secret,
      label,
      shape,
      many,
      setBy,
      schema: schema.allow(null),
      required: false,
      initial: () => null,
    });
  }

  orElse(initial: () => NoInfer<Value>): Field<Value, Input> {
    return new Field({ ...this.is, required: false, initial });
  }

  /** Missing from records that an earlier release stored, which are read with its default. Call it last. */
  addedLater(): Field<Value, Input> {
    return new Field({ ...this.is, addedLater: true });
  }

  /** Not stored while it is blank: for the rows of long lists, most of which have no use for it. Call it last. */
  sparse(): Field<Value | undefined, Input | undefined> {
    const { label, shape, many, setBy, schema } = this.is;
    return new Field({
      label,
      shape,
      many,
      setBy,
      schema: schema.empty(BLANK),
      required: false,
    });
  }

  /** Set when the record is made, and never changed. */
  fixed(): Field<Value, Input> {
    return new Field({ ...this.is, setBy: 'creator' });
  }

  /** For a list of files, or of rows with ids: one that was added by mistake can be withdrawn, and put back. */
  withdrawable(): Field<Value, Input> {
    return new Field({ ...this.is, withdrawable: true });
  }

  /** Sent for the rules' sake, and no part of what people record, so the history leaves it out. */
  bookkeeping(): Field<Value, Input> {
    return new Field({ ...this.is, bookkeeping: true });
  }

  /** Not for people to read, such as a code that lets someone in. Archives and descriptions leave it out. */
  secret(): Field<Value, Input> {
    return new Field({ ...this.is, secret: true });
  }

  /** Set by the record's rules. A value in a payload is ignored. */
  serverSet(): Field<Value, never> {
    return new Field<Value, never>({
      ...this.is,
      required: false,
      setBy: 'server',
    });
  }

  /** Replaces "the later arrival wins". `schema` describes the input, where that differs from what is stored. */
  mergedBy<Patch>(
    merge: (current: Value | undefined, incoming: Patch, m: Merge) => Value,
    schema = this.is.schema,
  ): Field<Value, Patch> {
    return new Field<Value, Patch>({ ...this.is, schema, merge });
  }

  /** The schema as one key of an object, with its label and default. */
  keySchema(): Joi.Schema {
    const { schema, label, required, initial, setBy } = this.is;
    if (setBy === 'server') {
      return Joi.any().strip();
    }
    const labelled = schema.label(label);
    if (required) {
      return labelled.required();
    }
    return initial ? labelled.default(() => initial() as object) : labelled;
  }
}

export type Fields = Record<string, Field>;

export type ValuesOf<F> = {
  [K in keyof F]: F[K] extends Field<infer Value, infer _> ? Value : never;
};

/** A group's values, in which the keys of sparse fields may be missing. */
export type Sparse<V> = Partial<V> & {
  [K in keyof V as undefined extends V[K] ? never : K]: V[K];
};

export type InputsOf<F> = {
  [K in keyof F]?: F[K] extends Field<infer _, infer Input> ? Input : never;
};

export const objectSchema = (fields: Fields): Joi.ObjectSchema =>
  Joi.object(
    Object.fromEntries(
      Object.entries(fields).map(([name, one]) => [name, one.keySchema()]),
    ),
  );

import Joi from 'joi';
import { refuse, type Refusal } from '../errors/refusal';
import { isCalendarDate, isTimeZone } from '../time';
import { isId } from './ids';
import { LIMITS } from './limits';

/** A string that must pass `accepts`; `problem` completes a sentence that starts with its label. */
export const stringThat = (
  accepts: (value: string) => boolean,
  problem: string,
  base = Joi.string(),
) =>
  base.custom((value: string, helpers) =>
    accepts(value) ? value : helpers.message({ custom: `{#label} ${problem}` }),
  );

const fitsLimit = (text: string) =>
  text.length <= LIMITS.textCharacters ||
  (text.length <= 2 * LIMITS.textCharacters &&
    [...text].length <= LIMITS.textCharacters);

/** Text of any length. */
export const plainString = stringThat(
  text => !text.includes('\0'),
  'holds a NUL character',
);

export const textSchema = stringThat(
  fitsLimit,
  'is limited to 4,000 characters',
  plainString,
);

export const idSchema = stringThat(isId, 'must be a lower-case UUID');

/** The id of a stage, an item or an entry: unique only within its record. */
export const keySchema = stringThat(
  key => /^[\w.:-]{1,64}$/.test(key),
  'must be 1 to 64 letters, digits or dashes',
);

export const dateSchema = stringThat(
  isCalendarDate,
  'must be a date, such as 2027-01-31',
);

export const timeZoneSchema = stringThat(
  isTimeZone,
  'must be a zone such as Australia/Sydney',
);

const INSTANT =
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

const AS_STORED = /T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export const isInstant = (text: string): boolean =>
  INSTANT.test(text) &&
  isCalendarDate(text.slice(0, 10)) &&
  !Number.isNaN(Date.parse(text));

/** In UTC with milliseconds, so that instants sort as text. */
export const storedInstant = (text: string): string =>
  AS_STORED.test(text) ? text : new Date(text).toISOString();

export const instantSchema = stringThat(
  isInstant,
  'must be an ISO 8601 time with its offset',
).custom(storedInstant);

export const emailSchema = Joi.string()
  .max(254)
  .email({ tlds: false })
  .custom((email: string) => email.toLowerCase())
  .messages({ 'string.email': '{#label} must look like name@example.com' });

export const PLAIN_WORDS: Joi.ValidationOptions = {
  convert: false,
  errors: { wrap: { label: false } },
  messages: { 'string.empty': '{#label} is required' },
};

/** Joi reads options that are passed with a value every time, and a schema's own only once. */
const inPlainWords = new WeakMap<Joi.Schema, Joi.Schema>();

/** Returns the value with its defaults, or throws a refusal that names the field. */
export function checked<T>(
  schema: Joi.Schema<T>,
  value: unknown,
  refusal: (message: string) => Refusal = refuse.invalid,
): T {
  const worded = inPlainWords.get(schema) ?? schema.prefs(PLAIN_WORDS);
  inPlainWords.set(schema, worded);
  const result = worded.validate(value);
  if (!result.error) {
    return result.value;
  }
  const path = result.error.details[0]?.path.join('.') ?? '';
  const message = result.error.message.slice(0, 300);
  throw refusal(
    message.includes(path) ? message : `${message} (${path.slice(0, 100)})`,
  );
}

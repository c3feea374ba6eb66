import {
  isId,
  isInstant,
  LIMITS,
  refuse,
  storedInstant,
  type Change,
  type Refusal,
} from '@site-records/domain';
import { Ajv } from 'ajv';

const ajv = new Ajv({
  formats: { 'lower-case UUID': isId, 'ISO 8601 with an offset': isInstant },
});

const uuid = { type: 'string', format: 'lower-case UUID' };
const instant = { type: 'string', format: 'ISO 8601 with an offset' };

const key = { type: 'string', maxLength: 100 };
const count = { type: 'integer', minimum: 0, maximum: 2 ** 31 - 1 };

const objectOf = (required: string[], properties: object) => ({
  type: 'object',
  required,
  additionalProperties: false,
  properties,
});

const resent = objectOf(['epoch'], {
  epoch: key,
  ledTo: instant,
  receipt: objectOf(['seq', 'at'], {
    seq: count,
    at: instant,
    seen: { type: 'array', items: count },
    after: {
      type: 'array',
      maxItems: LIMITS.pushItems,
      items: objectOf(['id', 'by'], { id: uuid, by: uuid }),
    },
    device: key,
    afterSigning: { type: 'boolean' },
    afterStep: instant,
    number: count,
    mac: key,
  }),
});

// No form shares this schema, and Joi would spend an eighth of a push on it. The payload is checked by its record type.
const isChange = ajv.compile<Change>({
  type: 'object',
  required: ['op', 'table', 'recordId', 'payload'],
  additionalProperties: false,
  properties: {
    id: true,
    op: { type: 'string', pattern: '^(create|update)$' },
    table: { type: 'string', pattern: '^\\w{1,64}$' },
    recordId: uuid,
    payload: { type: 'object', properties: { createdAt: instant } },
    baseSeq: { type: 'integer', minimum: 0, nullable: true },
    at: instant,
    clockSkewMs: {
      type: 'number',
      minimum: Number.MIN_SAFE_INTEGER,
      maximum: Number.MAX_SAFE_INTEGER,
    },
    resent,
  },
});

/** Without an id, an item cannot be answered. */
export const hasId = ajv.compile({
  type: 'object',
  required: ['id'],
  properties: { id: uuid },
});

/** A pushed item as a change, or a refusal that names what is wrong with it. */
export function readChange(item: unknown): Change | Refusal {
  if (isChange(item)) {
    return item;
  }
  const problem = ajv.errorsText(isChange.errors, { dataVar: 'item' });
  const stray: string = isChange.errors?.[0]?.params.additionalProperty ?? '';
  return refuse.invalid(problem + (stray && ` (${stray.slice(0, 100)})`));
}

/** When the device says that the change was made. */
export function deviceTimeOf({ at, payload }: Change): string | undefined {
  const said = at ?? (payload.createdAt as string | undefined);
  return said && storedInstant(said);
}

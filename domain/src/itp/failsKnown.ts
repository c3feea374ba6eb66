import Joi from 'joi';
import { idSchema } from '../records';

/**
 * How many times one item was known to have failed in each ITP of its lot, by the ITP's id.
 * A pass and a defect's closing each keep this, and answer only those Fails. So no clock says which came first.
 */
export type FailsKnown = Record<string, number>;

export const failsKnownSchema = Joi.object()
  .pattern(idSchema, Joi.number().integer().min(0))
  .max(1000);

/** Nobody knew of more than is `held`. A program that does not say knew all of it. */
export const knownOf = (held: FailsKnown, claimed = held): FailsKnown =>
  Object.fromEntries(
    Object.entries(held)
      .map(([id, times]) => [id, Math.min(times, claimed[id] ?? 0)] as const)
      .filter(([, times]) => times > 0),
  );

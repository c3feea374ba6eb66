import { idSchema } from '@site-records/domain';
import Joi from 'joi';

export type ById = { Params: { id: string } };

/** The options of a route whose path ends in a record's id. */
export const byId = { schema: { params: Joi.object({ id: idSchema }) } };

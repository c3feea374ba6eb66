import { idSchema, refuse } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { actorIn } from '../access/sessions';
import type { ServerContext } from '../context';
import { intactBytes, thumbnail } from './pictures';
import { visibleFile } from './fileRecords';

/** Its short edge fills a 72-point square on the sharpest screens. */
const LONG_EDGE = 320;

/** A photo's thumbnail is made on request and never stored, so there is no second copy to guard or erase. */
export function thumbnailRoutes(
  guarded: FastifyInstance,
  context: ServerContext,
) {
  guarded.get<{ Params: { id: string } }>(
    '/files/:id/thumbnail',
    { schema: { params: Joi.object({ id: idSchema }) } },
    async request => {
      const actor = actorIn(request);
      const file = await visibleFile(context, actor, request.params.id);
      if (file.kind !== 'photo') {
        throw refuse.invalid('Only a photo has a thumbnail.');
      }
      const bytes = file.uploaded && (await intactBytes(context.blobs, file));
      if (!bytes) {
        throw refuse.waitingFor('the device that holds this file to upload it');
      }
      const jpeg = await thumbnail(file, bytes, LONG_EDGE);
      return { dataUrl: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
    },
  );
}

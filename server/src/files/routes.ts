import {
  fileType,
  idSchema,
  instantSchema,
  objectSchema,
  refuse,
  type FileAnnouncement,
  type SiteFile,
  type UploadReply,
} from '@site-records/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { actorIn } from '../access/sessions';
import type { ServerContext } from '../context';
import { blobLink } from './blobRoutes';
import { announceFile, completeFile, visibleFile } from './fileRecords';
import { resumeOffset } from './resumedUploads';

export const announcementSchema = objectSchema(fileType.fields).keys({
  id: idSchema.required(),
  createdAt: instantSchema,
});

const byId = { schema: { params: Joi.object({ id: idSchema }) } };

type ById = { Params: { id: string } };

export const uploadReply = async (
  context: ServerContext,
  request: FastifyRequest,
  file: SiteFile,
): Promise<UploadReply> => ({
  uploadUrl: blobLink(context, request, 'upload', file),
  uploaded: file.uploaded,
  offset: await resumeOffset(context, file),
});

export function fileRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.post<{ Body: FileAnnouncement }>(
    '/files',
    { schema: { body: announcementSchema } },
    async request => {
      const file = await announceFile(context, actorIn(request), request.body);
      return uploadReply(context, request, file);
    },
  );

  guarded.post<ById>('/files/:id/complete', byId, async request => {
    const file = await visibleFile(
      context,
      actorIn(request),
      request.params.id,
      'finish',
    );
    await completeFile(context, file);
    return { uploaded: true };
  });

  guarded.get<ById>('/files/:id', byId, async request => {
    const file = await visibleFile(
      context,
      actorIn(request),
      request.params.id,
    );
    if (!file.uploaded) {
      throw refuse.waitingFor('the device that holds this file to upload it');
    }
    return { downloadUrl: blobLink(context, request, 'download', file) };
  });
}

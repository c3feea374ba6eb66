import { fileType, type FileAnnouncement } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import { actorIn } from '../access/sessions';
import type { ServerContext } from '../context';
import { announceFile } from '../files/fileRecords';
import { announcementSchema, uploadReply } from '../files/routes';
import { waitingIfPatient } from './resentWork';
import { restoreWindow } from './restoreWindow';

/** `POST /files` for a file that was made before a restore. */
export function resentFileRoutes(
  guarded: FastifyInstance,
  context: ServerContext,
) {
  guarded.post<{ Body: FileAnnouncement }>(
    '/files/resent',
    { schema: { body: announcementSchema } },
    async request => {
      const actor = actorIn(request);
      const window = await restoreWindow(context.ledger.read(actor.companyId));
      const file = await announceFile(context, actor, request.body).catch(
        waitingIfPatient(window?.patient ?? false),
      );
      // It may be a sealed PDF that the backup missed. This job finds out, once the bytes are here.
      if (window?.open && file.kind === 'pdf' && !file.uploaded) {
        await context.db
          .insertInto('sealJobs')
          .values({
            companyId: file.companyId,
            projectId: file.projectId,
            tableName: fileType.table,
            recordId: file.id,
            waitingFor: file.id,
            failures: 0,
            damagedIds: '[]',
          })
          .onConflict(row => row.doNothing())
          .execute();
      }
      return uploadReply(context, request, file);
    },
  );
}

import { defineRecord, dotted, field, STAFF, type RecordOf } from '../records';
import { itpTitle, itpType } from './itp';
import { itpSummaryId, itpSummaryType, withStatus } from './summary';

const fields = {
  projectId: field.project(),
  itpId: field.ref('ITP', 'itp').fixed(),
  title: field.text('Title').fixed(),
  kind: field.choice('Kind', { pdf: 'PDF', photo: 'Photo' }).fixed(),
  fileId: field.file('File', 'pdf', 'photo').fixed(),
};

export type ItpAttachment = RecordOf<typeof fields>;

/** A test result, docket or certificate. It is a record of its own, so it never alters a signed stage. */
export const itpAttachmentType = defineRecord(fields, {
  table: 'itpAttachment',
  noun: 'ITP attachment',
  title: attachment => attachment.title,
  writers: STAFF,
  withdrawable: true,
  indexes: { itpId: attachment => attachment.itpId },
  partOf: attachment => attachment.itpId,
  async rules(attachment, { reader, put }): Promise<ItpAttachment> {
    const itp = await reader.get(itpType, attachment.itpId);
    const line = await reader.get(
      itpSummaryType,
      itpSummaryId(attachment.itpId),
    );
    if (attachment.withdrawn) {
      const { id, itpId } = attachment;
      const all = await reader.list(itpAttachmentType, { by: { itpId } });
      if (line) {
        put(itpSummaryType, {
          ...line,
          attached: all.some(one => one.id !== id),
        });
      }
      return attachment;
    }
    if (itp?.withdrawn) {
      put(itpType, { ...itp, withdrawn: false, status: 'open' });
    }
    if (line && (!line.attached || itp?.withdrawn)) {
      put(itpSummaryType, {
        ...line,
        ...withStatus(line.stages),
        attached: true,
      });
    }
    return attachment;
  },
  diary: ({ itpId, title, kind, fileId, createdAt, createdBy }) => [
    {
      key: 'attached',
      kind: 'itpAttachment',
      at: createdAt,
      by: createdBy,
      photoIds: kind === 'photo' ? [fileId] : [],
      async describe(reader) {
        const itp = await reader.get(itpType, itpId);
        return {
          title: 'Attached to an ITP',
          detail: dotted(title, itp && itpTitle(itp)),
        };
      },
    },
  ],
});

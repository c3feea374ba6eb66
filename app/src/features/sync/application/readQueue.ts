import { FILE_FORMATS, findRecordType } from '@site-records/domain';
import { inArray } from 'drizzle-orm';
import { outboxItems, ownFiles } from '../../../infrastructure/database/schema';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

const UNSENT = ['pending', 'failed'] as const;

/** The changes and files that the server does not have. */
export async function readQueue(records: LocalRecords) {
  const sql = records.reading('outbox', 'files');
  const items = await sql
    .select()
    .from(outboxItems)
    .where(inArray(outboxItems.state, UNSENT))
    .orderBy(outboxItems.position);
  const files = await sql
    .select()
    .from(ownFiles)
    .where(inArray(ownFiles.state, UNSENT));
  return [
    ...items.map(item => ({
      ...item,
      title: `${item.op === 'create' ? 'New' : 'Change to'} ${findRecordType(item.table)?.noun}`,
    })),
    ...files.map(file => ({
      ...file,
      title: `New ${FILE_FORMATS[file.kind].noun}`,
    })),
  ];
}

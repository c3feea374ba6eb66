import { planArchive } from '@site-records/domain';

/** Plans an archive of these records. Gives its files, and its documents' text by path. */
export async function archiveOf(all, request) {
  const plan = await planArchive(
    all,
    {
      projectId: null,
      from: null,
      to: null,
      exportedBy: 'Sample Admin',
      synced: true,
      ...request,
    },
    async () => {},
  );
  const documents = new Map();
  for await (const { path, text } of plan.documents(plan.unsealed)) {
    documents.set(path, '');
    for await (const piece of text) {
      documents.set(path, documents.get(path) + piece);
    }
  }
  return { files: plan.files, documents };
}

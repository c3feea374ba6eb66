import Papa from 'papaparse';
import { planArchive } from '..';

/** Plans an archive, and gives its documents' text by path. */
export async function archiveOf(all, request = {}) {
  const plan = await planArchive(all, {
    projectId: null,
    from: null,
    to: null,
    exportedAt: '2027-03-01T00:00:00.000Z',
    exportedBy: 'Sample Admin',
    synced: true,
    timeZone: 'UTC',
    ...request,
  });
  const documents = new Map(
    [...plan.documents(plan.unsealed)].map(({ path, text }) => [
      path,
      [...text].join(''),
    ]),
  );
  const paths = [...plan.files.map(file => file.path), ...documents.keys()];
  const sheet = path =>
    Papa.parse(documents.get(path), { header: true, skipEmptyLines: true })
      .data;
  return { plan, documents, paths, sheet };
}

import { randomUUID } from 'node:crypto';
import { drawSheet } from './sheets';

export const sampleProject = api =>
  api.create('project', {
    name: 'Harbour Townhouses',
    timeZone: 'Australia/Sydney',
  });

/** The result of pushing a new record, whether or not it is accepted. */
export const tryCreating = async (api, table, payload) =>
  (await api.push({ op: 'create', table, recordId: randomUUID(), payload }))[0];

/** Uploads a sheet that says which revision it is, and returns that revision. */
export async function uploadedRevision(api, projectId, rev) {
  const { id } = await api.upload(
    projectId,
    'drawing',
    await drawSheet(`Plan rev ${rev}`),
  );
  return { rev, fileId: id };
}

/** As the file dialog takes it. */
export const pdfFile = buffer => ({
  name: 'plan.pdf',
  mimeType: 'application/pdf',
  buffer,
});

/** Waits until the open record's status pill says this. */
export const standsAt = (phone, status) =>
  phone.testId('standing').last().getByText(status, { exact: true }).waitFor();

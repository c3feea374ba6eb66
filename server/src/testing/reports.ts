import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { isBeingMade } from '@site-records/domain';
import PDFDocument from 'pdfkit';
import { eventually } from '../../../e2e/support/eventually';

/** Waits until a report is ready or has failed. */
export const finished = (api, reportId) =>
  eventually(async () => {
    const { body } = await api.get(`/reports/${reportId}`);
    expect(isBeingMade(body)).toBe(false);
    return body;
  }, 100_000);

/** Asks for a report, and saves its volumes in `folder`. */
export async function madeReport(api, folder, projectId, name, choices = {}) {
  const asked = await api.post(
    `/projects/${projectId}/reports/${name}`,
    choices,
  );
  expect(asked).toMatchObject({ status: 200 });
  const job = await finished(api, asked.body.id);
  expect(job).toMatchObject({ status: 'ready' });
  const paths = [];
  for (const [index, { fileName }] of job.volumes.entries()) {
    const link = await api.post(`/reports/${job.id}/volumes/${index + 1}`, {});
    const reply = await fetch(link.body.downloadUrl);
    paths.push(join(folder, fileName));
    writeFileSync(paths.at(-1), Buffer.from(await reply.arrayBuffer()));
  }
  return { ...job, paths, path: paths[0] };
}

/** A PDF as another program might make it, with `words` on its first page. */
export function otherPdf(words, more = () => {}, options = {}) {
  const pdf = new PDFDocument(options);
  pdf.text(words);
  more(pdf);
  pdf.end();
  return buffer(pdf);
}

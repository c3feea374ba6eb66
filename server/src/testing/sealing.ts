import { sealType } from '@site-records/domain';
import { eventually } from '../../../e2e/support/eventually';
import { sampleJob, signatureBytes } from './sampleJob';

/** A sample job whose stages are signed through the API, and whose PDFs can be waited for. */
export async function sealingJob(admin, stages) {
  const job = await sampleJob(admin, stages);
  const upload = async (kind, bytes, id) =>
    (await admin.upload(job.projectId, kind, await bytes, id)).id;
  return {
    ...job,
    upload,
    /** Uploads a signature unless `more` names one. Returns the stage result's id. */
    async sign(stageId, more = {}) {
      const item = job.signItem(stageId, {
        signedAt: new Date().toISOString(),
        signatureImageId:
          more.signatureImageId ??
          (await upload('signature', signatureBytes())),
        ...more,
      });
      expect(await admin.push(item)).toMatchObject([{ status: 200 }]);
      return item.recordId;
    },
  };
}

/** Waits for a signed record's seal, and fetches its PDF. */
export async function sealOf(api, recordId) {
  const seal = await eventually(async () => {
    const seals = await api.all(sealType.table);
    const found = seals.filter(one => one.recordId === recordId);
    expect(found).toHaveLength(1);
    return found[0];
  }, 100_000);
  return { seal, pdf: await api.download(seal.pdfId) };
}

/** Waits for the records' seals, and checks that they are the only PDFs, in one chain under one key. */
export async function expectOneChain(api, recordIds) {
  for (const id of recordIds) {
    await sealOf(api, id);
  }
  const seals = (await api.all('seal')).sort((a, b) => a.number - b.number);
  expect(
    seals.map(seal => [seal.number, seal.previousSha256, seal.fingerprint]),
  ).toEqual(
    recordIds.map((_, i) => [
      i + 1,
      seals[i - 1]?.sha256 ?? null,
      seals[0].fingerprint,
    ]),
  );
  const files = await api.all('file');
  expect(files.filter(file => file.kind === 'pdf')).toHaveLength(seals.length);
}

/** Stages named a, b, c…, each with the one item "1". */
export const plainStages = count =>
  Array.from({ length: count }, (_, i) => ({
    id: String.fromCharCode(97 + i),
    title: `Pour ${i + 1}`,
    items: [{ id: '1', text: 'Formwork is clean' }],
  }));

export const passedWith = (...photoIds) => ({
  results: [{ itemId: '1', outcome: 'pass', photoIds }],
});

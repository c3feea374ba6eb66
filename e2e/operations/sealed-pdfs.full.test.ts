import { randomUUID, sign, X509Certificate } from 'node:crypto';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spacedHash, stageResultId } from '@site-records/domain';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { suppliedIdentity } from '../../server/src/sealing/identity';
import { sha256Of } from '../../server/src/storage/sha256';
import {
  bytesToSign,
  container,
  openContainer,
} from '../../server/src/pdf/signature/container';
import {
  digestAround,
  findSlot,
  slotText,
} from '../../server/src/pdf/signature/slot';
import { SCRIPT_SAMPLES } from '../../server/src/testing/scriptSamples';
import { readQr } from '../../server/src/testing/readQr';
import { photoBytes, signatureBytes } from '../../server/src/testing/sampleJob';
import {
  passedWith,
  plainStages,
  sealingJob,
  sealOf,
} from '../../server/src/testing/sealing';
import { testServer } from '../../server/src/testing/testServer';
import { issuedIdentity } from '../support/certificates';
import { scratchFolders, siteRecords } from '../support/cli';
import {
  expectPdfA3b,
  output,
  pageTexts,
  whollySigned,
} from '../support/pdfTools';
import { samplePhoto } from '../support/phone';
import { redQuarters, UPRIGHT_SAMPLES } from '../support/samplePhotos';

const scratch = scratchFolders();
const env = {};
let server, admin, folder;

beforeAll(async () => {
  server = await testServer(env);
  admin = await server.newCompany();
  folder = mkdtempSync(join(tmpdir(), 'site-records-pdfs-'));
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

function saved(bytes) {
  const path = join(folder, `${randomUUID()}.pdf`);
  writeFileSync(path, bytes);
  return path;
}

const verify = path =>
  siteRecords(['verify', path], { DATA_DIR: server.dataDir });

/** A record's PDF, once pdfsig, qpdf and `verify` have passed it. */
async function soundPdf(recordId) {
  const { seal, pdf } = await sealOf(admin, recordId);
  const path = saved(pdf);
  expect(await whollySigned(path)).toBe(true);
  expect(await output('qpdf', ['--check', path])).not.toContain('WARNING');
  expect((await verify(path)).code).toBe(0);
  const pages = await pageTexts(path);
  return { seal, pdf, path, pages, text: pages.join(' ') };
}

const expectAll = (text, parts) =>
  expect(parts.filter(part => !text.includes(part))).toEqual([]);

async function firstPageQr(path) {
  await output('pdftoppm', ['-png', '-r', '150', '-singlefile', path, path]);
  return readQr(`${path}.png`);
}

test('a plain stage passes every checker, and prints all that was signed', async () => {
  const measured = {
    id: '1',
    text: 'Cover to top steel',
    criteria: 'Chairs at 800 centres',
    reference: 'S-102 rev B',
    measurement: { unit: 'mm', min: 30, max: 40 },
  };
  const job = await sealingJob(admin, [
    { ...plainStages(1)[0], holdPoint: true },
    { id: 'b', title: 'Pre-pour', witnessPoint: true, items: [measured] },
  ]);
  const failed = { itemId: '1', outcome: 'fail' };
  const before = await sealOf(
    admin,
    await job.sign('a', { results: [failed] }),
  );
  await admin.create('defect', {
    projectId: job.projectId,
    title: 'Chairs crushed',
    sourceItpId: job.itpId,
    sourceStageId: 'b',
    sourceItemId: '1',
  });
  const lost = randomUUID();
  const id = await job.sign('b', {
    signedAt: '2099-01-05T20:42:00Z',
    results: [{ ...failed, reading: 22, note: 'At grid C3', photoIds: [lost] }],
    witness: {
      notified: 'Sample Certifier',
      notifiedAt: '2026-07-01T00:00:00Z',
      attendance: 'absent',
    },
    countersignatures: [
      {
        id: 'one',
        party: 'Engineer',
        name: 'Sample Engineer',
        company: 'Sample Structural',
        role: 'Director',
        registration: 'R-1234',
        signedAt: '2099-01-05T20:41:00Z',
        signatureImageId: await job.upload('signature', signatureBytes()),
      },
    ],
  });
  await admin.create('missingPhotos', {
    projectId: job.projectId,
    recordId: id,
    fileIds: [lost],
    reason: 'Phone lost',
  });

  const { seal, path, text } = await soundPdf(id);
  expectAll(text, [
    'Harbour Townhouses',
    'Slab on ground, version 1',
    'Stage 2 of 2: Pre-pour (witness point)',
    'Signed with 1 failed item',
    'Stage 1, Pour 1: this earlier hold point was signed with 1 failed item',
    'Chairs at 800 centres',
    '30–40 mm · S-102 rev B',
    '22 mm, outside range',
    'At grid C3',
    'Defect open when sealed: Chairs crushed',
    'Notified 1 Jul 2026, 10:00 am (UTC+10:00) Did not attend',
    'Sample Supervisor Name as typed. Account: Sample Admin',
    `Sent from the account of Sample Admin, ${admin.member.email}`,
    'A device’s time cannot be right.',
    'Device time: 6 Jan 2099, 7:42 am (UTC+11:00)',
    'Sample Engineer Director, Sample Structural',
    'Registration R-1234',
    'Photo missing',
    '1 photo declared missing By Sample Admin',
    'Received by the server: ',
    'Device: API client',
    `Seal id: ${seal.id}`,
    'Seal 2 in this project · Page 1 of',
    ...[seal.recordSha256, seal.fingerprint, sha256Of(before.pdf)].map(
      spacedHash,
    ),
  ]);
  expect(text).not.toContain('clock was');
  const attached = await output('qpdf', [
    '--show-attachment=record.json',
    path,
  ]);
  expect(sha256Of(attached)).toBe(seal.recordSha256);
  const { qpdf } = JSON.parse(await output('qpdf', ['--json', path]));
  const values = Object.values(qpdf[1]).map(object => object.value);
  const permitted = values.find(value => value?.['/Perms'])['/Perms'][
    '/DocMDP'
  ];
  expect(qpdf[1][`obj:${permitted}`].value['/Reference']).toMatchObject([
    { '/TransformMethod': '/DocMDP', '/TransformParams': { '/P': 1 } },
  ]);
  await expectPdfA3b(path, saved(before.pdf));
});

test('500 items and 200 photos pass every checker, under a heading on each numbered page', async () => {
  const items = Array.from({ length: 500 }, (_, i) => ({
    id: `${i}`,
    text: `Check ${i + 1} of the slab`,
  }));
  const job = await sealingJob(admin, [{ id: 'a', title: 'Long', items }]);
  const photo = await photoBytes();
  const results = [];
  for (const [i, { id }] of items.entries()) {
    const photoIds = i < 200 ? [await job.upload('photo', photo)] : [];
    results.push({ itemId: id, outcome: 'pass', photoIds });
  }
  const { path, pages, text } = await soundPdf(
    await job.sign('a', { results }),
  );
  expectAll(text, [...items.map(item => item.text), 'Photo 200 · item 1.200']);
  pages.forEach((page, i) => {
    expect(page).toContain(`Page ${i + 1} of ${pages.length}`);
    expect(page.includes('Item and acceptance')).toBe(page.includes('Check '));
  });
  const images = await output('pdfimages', ['-list', path]);
  expect(images.match(/ jpeg /g)).toHaveLength(200);
  await expectPdfA3b(path);
});

test('many scripts and 4,000-character notes pass every checker, and can be read back', async () => {
  const words = [
    'Nguyễn',
    'Żółć',
    'Παπαδόπουλος',
    '钢筋',
    'بيت',
    'تبن',
    '👍',
    'a->b',
  ];
  const odd = 'e\u0301 👷🏽‍♀️ 🇦🇺 Ꭰ \u0007 \u202e \uffff <&> (\\';
  const full = unit => unit.repeat(4000).slice(0, 4000).toWellFormed();
  const mixed = full(`${words.join(' ')} ${odd}\n`);
  const notes = [mixed, full('W'), full('检查'), full('تم الفحص (12 مم) ')];
  const items = notes.map((note, i) => ({
    id: `${i}`,
    text: note,
    criteria: note,
  }));
  const job = await sealingJob(admin, [{ id: 'a', title: mixed, items }]);
  const { path, text } = await soundPdf(
    await job.sign('a', {
      signerName: mixed,
      results: notes.map((note, i) => ({
        itemId: `${i}`,
        outcome: 'pass',
        note,
      })),
    }),
  );
  const read = await output('pdftotext', [path, '-']);
  expectAll(read, [...words, 'é', '[U+13A0]', '[U+0007]', '<&>']);
  expect(text.match(/W{5,}/g).join('').length).toBeGreaterThan(11_950);
  expect(text.match(/检/g)).toHaveLength(6000);
  await expectPdfA3b(path);
});

test('each script that crews write in prints as typed, and passes every checker', async () => {
  const notes = Object.values(SCRIPT_SAMPLES).map(one => one.normalize());
  const items = notes.map((text, i) => ({ id: `${i}`, text }));
  const job = await sealingJob(admin, [{ id: 'a', title: notes[17], items }]);
  const { path } = await soundPdf(
    await job.sign('a', { signerName: '김민준 श्रेष्ठ' }),
  );
  const read = await output('pdftotext', [path, '-']);
  const letters = text => text.replace(/[\s\p{Bidi_Control}]/gu, '');
  expect(read).not.toContain('[U+');
  expectAll(
    letters(read),
    notes.flatMap(note => note.split(' ')),
  );
  await expectPdfA3b(path);
});

test('every sample photo is upright in the PDF, and the cut-short one never gets that far', async () => {
  const job = await sealingJob(admin, plainStages(1));
  const bytesOf = name => readFileSync(samplePhoto(name));
  expect(
    await admin.upload(job.projectId, 'photo', bytesOf('cut-short.jpg')),
  ).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('cut short') },
  });
  const ids = [];
  for (const name of UPRIGHT_SAMPLES) {
    ids.push(await job.upload('photo', bytesOf(name)));
  }
  const { path } = await soundPdf(await job.sign('a', passedWith(...ids)));
  const out = scratch();
  await output('pdfimages', ['-j', path, join(out, 'photo')]);
  const jpegs = readdirSync(out).filter(name => name.endsWith('.jpg'));
  expect(jpegs).toHaveLength(UPRIGHT_SAMPLES.length);
  for (const name of jpegs) {
    const { width, height } = await sharp(join(out, name)).metadata();
    // One that is smaller than the printed size is not enlarged.
    expect(['768 1024', '600 800']).toContain(`${width} ${height}`);
    expect(await redQuarters(join(out, name))).toEqual(['top left']);
  }
});

test('a changed byte, an appended edit and a resealed copy are each caught', async () => {
  const job = await sealingJob(admin, plainStages(1));
  const { pdf } = await soundPdf(await job.sign('a'));

  const changed = Buffer.from(pdf);
  changed.write('9', pdf.indexOf('/MediaBox [0 0 ') + 15);
  const [, size, root, xref] =
    /\/Size (\d+)\n\/Root (\d+ 0 R).*startxref\n(\d+)/s.exec(
      pdf.toString('latin1', pdf.length - 300),
    );
  const object = `${size} 0 obj\n<< /Title (Edited) >>\nendobj\n`;
  const entry = `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
  const trailer = `/Size ${+size + 1} /Root ${root} /Info ${size} 0 R /Prev ${xref}`;
  const appended = Buffer.concat([
    pdf,
    Buffer.from(
      `${object}xref\n${size} 1\n${entry}trailer\n<< ${trailer} >>\nstartxref\n${pdf.length + object.length}\n%%EOF\n`,
    ),
  ]);
  expect(await output('pdfinfo', [saved(appended)])).toContain('Edited');
  for (const path of [saved(changed), saved(appended)]) {
    expect([await whollySigned(path), (await verify(path)).code]).toEqual([
      false,
      1,
    ]);
  }

  // Signed afresh, by a certificate that bears our own name.
  const slot = findSlot(pdf);
  const held = pdf.toString('latin1', slot.start + 1, slot.end - 1);
  const [ours] = openContainer(Buffer.from(held, 'hex')).chain;
  const name = new X509Certificate(ours).subject.replace('CN=', '');
  const { key, chain } = await suppliedIdentity(
    issuedIdentity(scratch(), name),
  );
  const digest = digestAround(changed, slot);
  const signature = sign('sha256', bytesToSign(chain, digest), key);
  changed.write(
    slotText(slot, container(chain, digest, signature)),
    slot.start,
  );
  const resealed = saved(changed);
  expect(await whollySigned(resealed)).toBe(true);
  const { code, printed } = await verify(resealed);
  expect([code, printed.includes('sealed by this server')]).toEqual([2, false]);
});

test('a re-inspection names the first ITP and a wrong clock, and the summary tells how each failure was closed', async () => {
  const items = ['Falls', 'Upstands', 'Outlets'].map(text => ({
    id: text,
    text,
  }));
  const job = await sealingJob(admin, [{ id: 'a', title: 'Membrane', items }]);
  const { projectId, templateId, itpId } = job;
  const results = outcome =>
    items.map(({ id }) => ({ itemId: id, outcome: outcome(id) }));
  await sealOf(admin, await job.sign('a', { results: results(() => 'fail') }));
  const defectId = await admin.create('defect', {
    projectId,
    title: 'Ponding',
    sourceItpId: itpId,
    sourceStageId: 'a',
    sourceItemId: 'Falls',
  });
  for (const status of ['in_progress', 'ready_for_check', 'closed']) {
    await admin.update('defect', defectId, {
      history: [{ id: status, status, note: 'Screed relaid' }],
    });
  }
  const againId = await admin.create('itp', {
    projectId,
    templateId,
    location: 'Lot 4',
    previousItpId: itpId,
    reinspectionReason: 'Recoated',
  });
  const item = job.signItem('a', {
    itpId: againId,
    signatureImageId: await job.upload('signature', signatureBytes()),
    results: results(id => (id === 'Upstands' ? 'pass' : 'na')),
  });
  const recordId = stageResultId(againId, 'a');
  await admin.push({ ...item, recordId, clockSkewMs: -67 * 60_000 });

  const first = await admin.one('itp', itpId);
  const again = await admin.one('itp', againId);
  expectAll((await soundPdf(recordId)).text, [
    `Re-inspection of ${first.reference} · Lot 4 Recoated`,
    'clock was 1 hour 7 minutes behind',
  ]);
  const { body } = await admin.post(`/itps/${itpId}/bundle`, {});
  const zip = unzipSync(
    Buffer.from(await (await fetch(body.downloadUrl)).arrayBuffer()),
  );
  expect(Object.keys(zip)).toContain(
    `Re-inspection ${again.reference}/Stage 1 Membrane.pdf`,
  );
  expectAll((await pageTexts(saved(zip['Summary.pdf']))).join(' '), [
    'Complete, 1 failed item outstanding',
    `Falls Closed Fail in ${first.reference}, signed by Sample Supervisor (account: Sample Admin)`,
    'Defect closed: Ponding Closed by Sample Admin',
    `Upstands Closed Fail in ${first.reference}`,
    `Pass in ${again.reference}`,
    'Outlets Outstanding',
    spacedHash(sha256Of(zip['Stage 1 Membrane.pdf'])),
  ]);
});

test('PUBLIC_URL brings a QR code and SEAL_PEM a new key, and PDFs under the old key are still ours', async () => {
  const job = await sealingJob(admin, plainStages(2));
  const old = await soundPdf(await job.sign('a'));
  expect(await firstPageQr(old.path)).toBeUndefined();

  env.PUBLIC_URL = server.url;
  env.SEAL_PEM = issuedIdentity(scratch(), 'Sample Builders');
  await server.restart();
  const { seal, path } = await soundPdf(await job.sign('b'));
  expect(await firstPageQr(path)).toBe(`${server.url}/public/seals/${seal.id}`);
  expect(seal.fingerprint).not.toBe(old.seal.fingerprint);
  expect((await verify(old.path)).code).toBe(0);
  await expectPdfA3b(path);

  const keyOnly = join(env.SEAL_PEM, '../own.key');
  expect(
    await siteRecords(['serve'], {
      PORT: '0',
      DATA_DIR: scratch(),
      SEAL_PEM: keyOnly,
    }),
  ).toEqual({
    code: 1,
    printed: expect.stringMatching(/SEAL_PEM.*no certificate/),
  });
});

import { randomBytes } from 'node:crypto';
import {
  deliveryType,
  dispatchType,
  missingPhotosType,
  sitePhotoType,
  undelivered,
} from '@site-records/domain';
import sharp from 'sharp';
import { dispatching } from '../../app/src/infrastructure/records/sending';
import { eventually } from '../support/eventually';
import {
  at,
  attachedPdfs,
  CLIENT,
  DATE,
  SENT,
  setSendingSite,
} from '../support/sendingSite';

const site = setSendingSite();
const { write, received } = site;

const sendAgain = (signoffId, to = CLIENT) =>
  site.device.writer.commit(
    dispatching({ projectId: site.projectId, signoffId }, [to]),
  );

test('a refusal shows on the day and on Today, and sending again honours a mark made since', async () => {
  const delivery = await site.create(deliveryType, {
    supplier: 'Secret Supplies',
    receivedAt: at('12:00'),
  });
  site.smtp.treat[CLIENT.email] = 'refuse';
  const id = await site.sign(DATE, [CLIENT]);
  expect(await site.outcomes(id)).toEqual(['Refused: 550 No such user']);
  expect(await site.today(undelivered)).toMatchObject([
    { title: 'Site diary 4 Mar 2026' },
  ]);

  delete site.smtp.treat[CLIENT.email];
  await site.mark('delivery', delivery);
  await sendAgain(id);
  expect((await site.outcomes(id))[1]).toEqual(SENT);
  expect((await received())[0].everything).not.toContain('Secret');
  expect(await site.today(undelivered)).toEqual([]);
});

test('a mark made while a mail server puts the mail off still keeps its entry out', async () => {
  const delivery = await site.create(deliveryType, {
    supplier: 'Secret Supplies',
    receivedAt: at('12:00'),
  });
  site.smtp.treat[CLIENT.email] = 'defer';
  const id = await site.sign(DATE, [CLIENT]);
  await site.sync();
  await eventually(async () =>
    expect(await site.admin.all('mail')).toMatchObject([
      { reason: '451 Greylisted' },
    ]),
  );
  await site.mark('delivery', delivery);
  await site.sync();
  delete site.smtp.treat[CLIENT.email];
  expect(await site.outcomes(id)).toEqual([SENT]);
  expect(site.smtp.inbox).toHaveLength(1);
  expect((await received())[0].everything).not.toContain('Secret');
});

test('a day that is sealed without a lost photo still goes, and the admin’s reason does not', async () => {
  const lost = crypto.randomUUID();
  await site.create(sitePhotoType, { takenAt: at('09:00'), photoIds: [lost] });
  const recordId = await site.sign(DATE, [CLIENT]);
  await site.create(missingPhotosType, {
    recordId,
    fileIds: [lost],
    reason: 'Secret',
  });
  expect(await site.outcomes(recordId)).toEqual([SENT]);
  const [copy] = await received();
  expect(copy.notices).toEqual(['Some of this day’s files were lost.']);
  expect(copy.everything).not.toContain('Secret');
});

test('a PDF too large to mail goes as a link, which ends with its project', async () => {
  const raw = { width: 640, height: 640, channels: 3 };
  const photoIds = [];
  while (photoIds.length < 36) {
    const noise = await sharp(randomBytes(640 * 640 * 3), { raw })
      .jpeg()
      .toBuffer();
    photoIds.push((await site.admin.upload(site.projectId, 'photo', noise)).id);
  }
  await site.create(sitePhotoType, { takenAt: at('09:00'), photoIds });
  expect(await site.outcomes(await site.sign(DATE, [CLIENT]))).toEqual([
    expect.stringMatching(/, as a link$/),
  ]);
  const [mail] = site.smtp.inbox;
  expect(attachedPdfs(mail)).toEqual([]);
  const [link] = /http\S+/.exec(mail.raw);
  const pdf = Buffer.from(await (await fetch(link)).arrayBuffer());
  expect((await site.read(pdf)).table).toBe('clientCopy');

  const statusOf = async url => (await fetch(url)).status;
  expect(await statusOf(link.replace(/1$/, '2'))).toBe(404);
  expect(
    await statusOf(link.replace(/[^/]+\/1$/, `${crypto.randomUUID()}/1`)),
  ).toBe(404);
  await site.admin.update('project', site.projectId, { status: 'deleted' });
  expect(await statusOf(link)).toBe(404);
});

test('a PDF that the client’s mail server finds too large goes again as a link', async () => {
  site.smtp.treat[CLIENT.email] = 'small';
  expect(await site.outcomes(await site.sign(DATE, [CLIENT]))).toEqual([
    expect.stringMatching(/, as a link$/),
  ]);
  expect(site.smtp.inbox).toHaveLength(1);
});

test('a restored server does not mail again what devices resend', async () => {
  const restore = await site.server.backUp();
  await write({ weather: 'Fine' });
  const id = await site.sign(DATE, [CLIENT]);
  await site.outcomes(id);
  const [{ pdfId }] = await site.admin.all('clientCopy');
  await site.device.files.open(pdfId);
  await site.restore(restore);
  await eventually(async () => {
    await site.sync();
    expect(await site.admin.all('clientCopy')).toMatchObject([{ pdfId }]);
  });
  expect(await site.admin.all(dispatchType.table)).toMatchObject([
    { state: 'stopped' },
  ]);
  expect(await site.outcomes(id)).toEqual([
    expect.stringContaining('restored from a backup'),
  ]);
  expect(site.smtp.mailsTo(CLIENT.email)).toHaveLength(1);
});

test('nor what was still waiting for its files when the backup was taken', async () => {
  await write({ weather: 'Fine' });
  const lost = crypto.randomUUID();
  await site.create(sitePhotoType, { takenAt: at('09:00'), photoIds: [lost] });
  const recordId = await site.sign(DATE, [CLIENT]);
  await site.sync();
  const restore = await site.server.backUp();
  await site.create(missingPhotosType, {
    recordId,
    fileIds: [lost],
    reason: 'Phone lost',
  });
  expect(await site.outcomes(recordId)).toEqual([SENT]);
  await site.restore(restore);
  await eventually(async () =>
    expect(await site.outcomes(recordId)).toEqual([
      expect.stringContaining('restored from a backup'),
    ]),
  );
  expect(site.smtp.mailsTo(CLIENT.email)).toHaveLength(1);
});

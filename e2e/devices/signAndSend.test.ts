import {
  defectType,
  delayType,
  deliveryType,
  dispatchType,
  incidentType,
  recipientType,
  sitePhotoType,
  undelivered,
} from '@site-records/domain';
import { sealOf } from '../../server/src/testing/sealing';
import {
  at,
  CLIENT,
  DATE,
  PHONE,
  SENT,
  setSendingSite,
} from '../support/sendingSite';

const site = setSendingSite();
const { write, received } = site;

test('the client gets one mail through restarts, with nothing internal and no worker in it', async () => {
  await site.admitWorker(at('06:50'));
  const [open, secret, injury] = [
    await site.photo('green'),
    await site.photo('red'),
    await site.photo('black'),
  ];
  await write({
    weather: 'Fine',
    note: `Slab poured. Pump hire is on ${PHONE}.`,
  });
  await write({ note: 'Secret: the client is slow to pay', internal: true });
  await site.create(sitePhotoType, {
    takenAt: at('09:00'),
    photoIds: [open, secret],
    caption: 'North wall',
  });
  await site.create(incidentType, {
    occurredAt: at('11:00'),
    type: 'injury',
    description: 'Secret cut',
    photoIds: [injury],
  });
  const delay = { cause: 'labour', from: at('08:00'), to: at('10:00') };
  await site.mark(
    'delay',
    await site.create(delayType, { ...delay, workAffected: 'Secret' }),
  );
  await site.create(delayType, {
    cause: 'rain',
    from: at('13:00'),
    to: at('14:00'),
  });
  // Raised on another day, and it shares a photo with this one.
  await site.mark(
    'defect',
    await site.create(defectType, { title: 'Secret', photoIds: [secret] }),
  );
  const late = await site.create(deliveryType, {
    supplier: 'Secret Supplies',
    receivedAt: at('12:00'),
  });
  const id = await site.sign(DATE, [CLIENT, CLIENT]);
  await site.mark('delivery', late);

  await site.sync();
  await site.server.restart();
  await site.server.restart();
  expect(await site.outcomes(id)).toEqual([SENT]);
  await site.server.restart();
  await site.create(deliveryType, {
    supplier: 'Next day',
    receivedAt: at('12:00', '2026-03-05'),
  });
  await site.sync();
  expect(await site.mails()).toHaveLength(1);
  expect(site.smtp.inbox).toHaveLength(1);

  const [copy, ...others] = await received();
  expect(others).toEqual([]);
  expect(
    copy.everything + site.smtp.inbox[0].raw.split('JVBER')[0],
  ).not.toMatch(/Secret|0412|345 678/);
  expect(
    copy.files.filter(file => file.kind === 'photo').map(file => file.id),
  ).toEqual([open]);
  expect(copy.everything).not.toMatch(new RegExp(`${secret}|${injury}`));
  expect(copy.notices).toEqual([]);
  for (const words of [
    'Slab poured. Pump hire is on [phone number].',
    'Incident: Injury',
    'Sample Steel: 1 person',
    'Delay\n1 h\n',
    'It leaves out entries that the builder marks as internal',
  ]) {
    expect(copy.words).toContain(words);
  }
  const own = await site.read((await sealOf(site.admin, id)).pdf);
  expect(own.words).toContain('Secret: the client is slow to pay');
  expect((await site.day(DATE)).addenda).toEqual([]);
});

test('an addendum follows, with its day for anyone who lacks that, unless all of it is internal', async () => {
  const ARCHITECT = {
    name: 'Sample Architect',
    email: 'architect@example.com',
  };
  await write({ weather: 'Fine' });
  await site.outcomes(await site.sign(DATE, [CLIENT]));
  await write({ note: 'Secret', internal: true });
  expect(await site.outcomes(await site.sign(DATE, [CLIENT]))).toEqual([
    'Nothing in this addendum is for the client.',
  ]);
  await write({ weather: 'Rain' });
  expect(
    await site.outcomes(await site.sign(DATE, [CLIENT, ARCHITECT])),
  ).toEqual([SENT, SENT]);

  const [addendum, ...none] = await received(1);
  expect(none).toEqual([]);
  expect(addendum.words).toMatch(/Addendum to Wednesday.*Rain\nWas: Fine/s);
  expect(addendum.everything).not.toContain('Secret');
  expect((await received(0, ARCHITECT)).map(one => one.title)).toEqual([
    'Site diary addendum 4 Mar 2026, client’s copy',
    'Site diary 4 Mar 2026, client’s copy',
  ]);
  expect(site.smtp.inbox).toHaveLength(3);

  await write({ weather: 'Hail' });
  await site.outcomes(await site.sign(DATE, [ARCHITECT]));
  expect(await received(1, ARCHITECT)).toHaveLength(1);
});

test('a refusal stays on Today though the day then goes to someone else', async () => {
  await site.create(recipientType, CLIENT);
  site.smtp.treat[CLIENT.email] = 'refuse';
  const signoffId = await site.sign(DATE, [CLIENT]);
  await site.outcomes(signoffId);
  await site.create(dispatchType, {
    signoffId,
    name: 'Sample Architect',
    email: 'architect@example.com',
  });
  expect(await site.today(undelivered)).toHaveLength(1);
  await site.create(dispatchType, { signoffId, ...CLIENT });
  expect(await site.today(undelivered)).toEqual([]);
});

test('a day that waits on a photo from another phone is on Today by the morning', async () => {
  const photoIds = [crypto.randomUUID()];
  await site.create(sitePhotoType, { takenAt: at('09:00'), photoIds });
  await site.sign(DATE, [CLIENT]);
  await site.sync();
  expect(await site.today(undelivered)).toEqual([]);
  const tomorrow = new Date(Date.now() + 25 * 3_600_000).toISOString();
  expect(await site.today(undelivered, tomorrow)).toMatchObject([
    { flag: 'Not sent', detail: expect.stringContaining('not sealed yet') },
  ]);
});

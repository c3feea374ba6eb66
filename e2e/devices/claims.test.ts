import {
  claimsDue,
  contractId,
  contractType,
  delayEventType,
  delayType,
  letterType,
  noticesDue,
  rfiType,
  siteInstructionType,
  sitePhotoType,
} from '@site-records/domain';
import {
  readConfirmation,
  readEventLetter,
  signLetter,
} from '../../app/src/features/claims/application/letters';
import { dispatching } from '../../app/src/infrastructure/records/sending';
import { setArchives, verifyByCommand } from '../support/archives';
import { signatureOf } from '../support/devices';
import { eventually } from '../support/eventually';
import {
  attachedPdfs,
  CLIENT,
  PHONE,
  SENT,
  setSendingSite,
  sha256,
  ZONE,
} from '../support/sendingSite';

const DAYS = ['2026-03-05', '2026-03-06', '2026-03-09'];
const at = (day, time) => `${DAYS[day]}T${time}:00+11:00`;

const site = setSendingSite();
const disk = setArchives();
const where = () => ({ id: site.projectId, timeZone: ZONE });

/** Thursday, Friday and half of Monday are lost. */
async function threeDayEvent() {
  const { device, projectId, create } = site;
  await device.writer.update(
    contractType,
    { id: contractId(projectId), seq: 0 },
    {
      projectId,
      workDays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'],
      startsAt: '07:00',
      endsAt: '15:00',
      noticeDays: 5,
      noticeIn: 'working',
      claimDays: 28,
      claimIn: 'calendar',
    },
  );
  const links = [];
  const linked = async (type, payload) => {
    links.push({ id: await create(type, payload), table: type.table });
    return links.at(-1).id;
  };
  const delay = (day, from, to, more) =>
    linked(delayType, {
      cause: 'design',
      from: at(day, from),
      to: at(day, to),
      workAffected: 'Level 1 frame, Block B',
      ...more,
    });
  const photoId = await site.photo('green');
  const first = await delay(0, '07:00', '15:00', { photoIds: [photoId] });
  await delay(0, '10:00', '17:00');
  await delay(1, '06:00', '15:00');
  await delay(2, '07:00', '11:00');
  await site.mark(
    'delay',
    await delay(2, '11:00', '15:00', { workAffected: 'Secret' }),
  );
  await site.mark(
    'sitePhoto',
    await linked(sitePhotoType, {
      takenAt: at(1, '09:00'),
      photoIds: [await site.photo('red')],
      caption: 'Secret',
    }),
  );
  const instructionId = await linked(siteInstructionType, {
    givenBy: 'Sample Engineer',
    text: `Stop the frame until the lintel is revised. Tell the carpenter on ${PHONE}.`,
    givenAt: at(0, '07:00'),
  });
  const eventId = await create(delayEventType, {
    title: 'Frame held for a revised lintel',
    date: DAYS[0],
    cause: 'design',
    description: `The engineer found the garage lintel too small, and stopped the frame. Ring ${PHONE}.`,
    workHeldUp:
      'Level 1 wall frames in Block B, and so the roof trusses that follow them.',
    claimable: true,
    links,
  });
  return { eventId, instructionId, photoId, first };
}

async function send({ draft }, more, to = CLIENT) {
  const signature = await signatureOf('Sample Admin');
  return signLetter(site.device, { ...draft, ...more }, signature, [to]);
}

const letterOf = (eventId, kind) =>
  readEventLetter(site.device.records, where(), eventId, kind);

const due = async () =>
  [
    ...(await site.today(noticesDue, at(2, '16:00'))),
    ...(await site.today(claimsDue, at(2, '16:00'))),
  ].map(line => `${line.title}, ${line.due}, ${line.flag}`);

test('a three-day event goes from notice to claim, with its sealed days and nothing internal', async () => {
  await site.admitWorker(at(0, '06:50'));
  const { eventId, photoId } = await threeDayEvent();
  const NOTICE =
    'Notice: Frame held for a revised lintel, 2026-03-12, 3 days left';
  const CLAIM =
    'Claim: Frame held for a revised lintel, 2026-04-02, 24 days left';
  const noticeId = await send(await letterOf(eventId, 'notice'));
  expect(await due()).toEqual([NOTICE, CLAIM]);
  expect(await site.outcomes(noticeId)).toEqual([SENT]);
  expect(await due()).toEqual([CLAIM]);

  // The days and the claim are all signed before any of them syncs.
  for (const date of DAYS) {
    await site.write({ weather: 'Fine', note: 'Secret', internal: true }, date);
    await site.sign(date);
  }
  const prepared = await letterOf(eventId, 'claim');
  expect(prepared).toMatchObject({ daysLost: 2.5, enclosedDays: 3 });
  expect(
    await site.outcomes(await send(prepared, { daysSought: 2.5 })),
  ).toEqual([SENT]);
  expect(await due()).toEqual([]);

  const pdfs = site.smtp.inbox.flatMap(attachedPdfs);
  const [notice, claim, ...copies] = await Promise.all(pdfs.map(site.read));
  expect(site.smtp.inbox).toHaveLength(2);
  for (const one of [notice, claim, ...copies]) {
    expect(one.everything).not.toMatch(/Secret|0412|345 678/);
    expect(one.notices).toEqual([]);
    expect([[], [photoId]]).toContainEqual(
      one.files.filter(file => file.kind === 'photo').map(file => file.id),
    );
  }
  expect(notice.title).toBe('Notice of delay, delay event 1');
  expect(copies.map(copy => copy.record.date)).toEqual(DAYS);
  expect(claim.context.enclosures.map(one => one.sha256)).toEqual(
    pdfs.slice(2).map(sha256),
  );
  for (const words of [
    'Sample Builders claims an extension of time of 2.5 working days',
    'found the garage lintel too small',
    'the roof trusses that follow them',
    'Thursday 5 March 2026\n8 h\n1\nFriday 6 March 2026\n8 h\n1\nMonday 9 March 2026\n4 h\n0.5\nTotal\n20 h\n2.5',
    '7:00 am to 3:00 pm on Monday, Tuesday, Wednesday, Thursday and Friday',
    'Instruction 1 from Sample Engineer',
    'Notice given',
  ]) {
    expect(claim.words).toContain(words);
  }

  const archive = await disk.exportFrom(site.device);
  const [{ fingerprint }] = await site.admin.all('seal');
  expect(verifyByCommand(archive.path, '--fingerprint', fingerprint)).toMatch(
    /^exit 0.*Sealed PDFs: 8/s,
  );
});

test('a claim that holds what has since become internal is not sent again', async () => {
  const { eventId, first } = await threeDayEvent();
  site.smtp.treat[CLIENT.email] = 'refuse';
  const letterId = await send(await letterOf(eventId, 'claim'), {
    daysSought: 2,
  });
  await site.outcomes(letterId);
  expect(await due()).toHaveLength(2);

  delete site.smtp.treat[CLIENT.email];
  await site.mark('delay', first);
  await site.device.writer.commit(
    dispatching({ projectId: site.projectId, letterId }, [CLIENT]),
  );
  expect((await site.outcomes(letterId))[1]).toMatch(/Sign a new one/);
  expect(site.smtp.inbox).toEqual([]);
});

test('an instruction is numbered, and confirmed in writing to whoever gave it', async () => {
  const ENGINEER = { name: 'Sample Engineer', email: 'engineer@example.com' };
  const { records } = site.device;
  const given = text =>
    site.create(siteInstructionType, {
      givenBy: ENGINEER.name,
      text,
      givenAt: at(0, '09:00'),
    });
  const [first, second] = [
    await given('Add two bars'),
    await given('Add a third'),
  ];
  await site.sign(DAYS[0]);
  const letterId = await send(
    await readConfirmation(records, where(), second),
    {},
    ENGINEER,
  );
  expect(await site.outcomes(letterId)).toEqual([SENT]);

  const { words } = await site.read(
    attachedPdfs(site.smtp.mailsTo(ENGINEER.email)[0])[0],
  );
  expect(words).toMatch(
    /Instruction 2.*by word, on 5 Mar 2026, 9:00 am.*Add a third/s,
  );
  expect(await records.get(siteInstructionType, second)).toHaveProperty(
    'confirmedAt',
  );
  expect((await readConfirmation(records, where(), first)).giver).toEqual(
    ENGINEER,
  );
  expect((await site.day(DAYS[0])).addenda).toEqual([]);
  await expect(
    site.device.writer.update(
      letterType,
      { id: letterId, seq: 0 },
      { text: 'Other' },
    ),
  ).rejects.toThrow('already signed');
});

test('evidence that two devices link stays, and what one unlinks goes', async () => {
  const { eventId, first } = await threeDayEvent();
  await site.sync();
  const seen = await site.device.records.get(delayEventType, eventId);
  const rfiId = await site.admin.create(rfiType.table, {
    projectId: site.projectId,
    question: 'Which lintel?',
    requiredBy: DAYS[1],
  });
  await site.admin.update(delayEventType.table, eventId, {
    links: [{ id: rfiId, table: 'rfi' }],
  });
  await site.device.writer.update(delayEventType, seen, {
    links: [{ id: first, table: 'delay', removed: true }],
  });
  await site.sync();
  const { draft, daysLost } = await letterOf(eventId, 'claim');
  expect(draft.links.map(link => link.id)).toContain(rfiId);
  expect(daysLost).toBe(2.13);
  expect(await site.admin.all('conflict')).toEqual([]);
});

test('a claim says when each RFI was needed and answered, how late a release is, and what notice was given', async () => {
  const { admin, projectId, job } = site;
  const links = [];
  async function linked(table, payload, ...changes) {
    const id = await admin.create(table, payload);
    for (const change of changes) {
      await admin.update(table, id, change);
    }
    links.push({ id, table });
  }
  const rfi = (question, ...changes) =>
    linked('rfi', { projectId, question, requiredBy: DAYS[1] }, ...changes);
  await rfi('Which lintel?', { response: `A 200 PFC. Ring ${PHONE}` });
  await rfi('Which bolts?', { response: 'M16', status: 'closed' });
  await rfi('Which grout?', { response: 'Any' }, { response: null });
  const request = (hours, more) =>
    linked('releaseRequest', {
      itpId: job.itpId,
      stageId: 'pre-pour',
      party: 'Engineer',
      name: 'Sample Engineer',
      inspectAt: new Date(Date.now() + hours * 3_600_000).toISOString(),
      ...more,
    });
  await request(-5.5);
  await request(-3.5, { email: 'engineer@example.com' });
  await request(30);
  await eventually(async () =>
    expect(await admin.all('releaseRequest')).toContainEqual(
      expect.objectContaining({ mailedAt: expect.any(String) }),
    ),
  );
  await site.admitWorker(new Date().toISOString());
  const eventId = await site.create(delayEventType, {
    title: 'Held',
    date: DAYS[0],
    cause: 'design',
    workHeldUp: 'Frame',
    links,
  });
  await site.outcomes(
    await send(await letterOf(eventId, 'claim'), { daysSought: 1 }),
  );

  const [{ words, context }] = await site.received();
  const needed =
    'A request for information. Its answer was needed by 6 Mar 2026.';
  const held =
    'Work could not pass this hold point without a release. It was still held';
  const remarks = context.days
    .flatMap(day => day.lines.map(line => line.remark))
    .filter(Boolean);
  expect(remarks).toEqual([
    needed,
    'Answer: A 200 PFC. Ring [phone number]',
    needed,
    'Answer: M16',
    needed,
    `${held} 5 hours after the time asked for. No record shows that the request was sent.`,
    `${held} 3 hours after the time asked for. Notice after the inspection time.`,
  ]);
  remarks.forEach(remark => expect(words).toContain(remark));
  expect(words).toContain('RFI 2 closed');
});

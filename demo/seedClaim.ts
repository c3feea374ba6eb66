import {
  contractId,
  contractType,
  delayEventType,
  delayType,
  formatDay,
  recipientType,
  siteInstructionType,
  type EvidenceLink,
} from '@site-records/domain';
import {
  readEventLetter,
  signLetter,
} from '../app/src/features/claims/application/letters';
import { readSiteDay } from '../app/src/features/diary/application/readSiteDay';
import {
  signOffDay,
  writeOnDay,
} from '../app/src/features/diary/application/writeDiary';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawSignature, drawSitePhoto } from './pictures';
import type { SiteClock } from './siteClock';

export const CLIENT = { name: 'Sample Client', email: 'client@example.com' };

export async function seedContract({ writer }: Device, projectId: string) {
  await writer.create(recipientType, { projectId, ...CLIENT });
  await writer.create(
    contractType,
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
    contractId(projectId),
  );
}

/** A three-day event whose days are signed and whose notice has gone. Its claim falls due within the week. */
export async function seedClaim(
  device: Device,
  projectId: string,
  clock: SiteClock,
): Promise<void> {
  const { writer, files, records } = device;
  const { timeZone } = clock;
  const signature = {
    signerName: 'Sample Supervisor',
    png: await drawSignature(),
  };
  const [first = 0, ...later] = [26, 25, 24, 23, 22]
    .filter(ago => !formatDay(clock.day(ago), 'ddd').startsWith('S'))
    .slice(0, 3);
  const links: EvidenceLink[] = [
    {
      table: 'siteInstruction',
      id: await writer.create(siteInstructionType, {
        projectId,
        givenBy: 'Sample Engineer',
        text: 'Stop the Block B frame until the garage lintel is revised.',
        givenAt: clock.set(first, '07:00'),
      }),
    },
  ];

  for (const ago of [first, ...later]) {
    const date = clock.day(ago);
    links.push({
      table: 'delay',
      id: await writer.create(delayType, {
        projectId,
        cause: 'design',
        to: clock.set(ago, ago === later.at(-1) ? '11:00' : '15:00'),
        from: clock.set(ago, '07:00'),
        workAffected: 'Level 1 frame, Block B',
        photoIds: [
          await files.keep(projectId, 'photo', await drawSitePhoto(ago % 15)),
        ],
      }),
    });
    clock.set(ago, '15:10');
    await writeOnDay(
      device,
      { projectId, date, seq: 0 },
      {
        weather: 'Fine',
        workforce: 4,
        note: 'The framers want standby rates. Check their subcontract.',
        internal: true,
      },
    );
    if (ago === later.at(-1)) {
      const eventId = await writer.create(delayEventType, {
        projectId,
        title: 'Frame held for a revised lintel',
        date: clock.day(first),
        cause: 'design',
        description:
          'The engineer found the garage lintel too small, and stopped the frame until it was revised.',
        workHeldUp:
          'Level 1 wall frames in Block B, and the roof trusses that follow them.',
        claimable: true,
        links: links.map(link => ({ ...link, removed: false })),
        noticeGivenOn: clock.day(first),
      });
      const site = { id: projectId, timeZone };
      const notice = await readEventLetter(records, site, eventId, 'notice');
      await (notice && signLetter(device, notice.draft, signature, [CLIENT]));
    }
    const day = await readSiteDay(records, projectId, timeZone, date);
    await signOffDay(device, day, signature);
  }
}

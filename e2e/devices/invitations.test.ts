import { checkInvitations } from '../../app/src/features/account/application/invitations';
import {
  readInvitationMails,
  inviteAgain,
  shareInvitation,
} from '../../app/src/features/team/application/invitations';
import { memberType } from '@site-records/domain';
import { setDevices } from '../support/devices';

const site = setDevices();

test('someone who is invited to a second company is told once, on the device that they use', async () => {
  const [own, other] = [
    await site.server.newCompany(),
    await site.server.newCompany(),
  ];
  const device = await site.deviceOf(own);
  const told = [];
  device.notifier.register(message => told.push(message));
  await checkInvitations(device);
  await other.create('member', { email: own.member.email });
  await checkInvitations(device);
  await checkInvitations(device);
  expect(told).toEqual([
    'Sample Builders has invited you. Take it up from Account.',
  ]);
});

test('with no mail, an invitation says so, and is corrected and shared by hand', async () => {
  const shareText = jest.fn();
  const device = await site.deviceOf(await site.server.newCompany(), {
    shareText,
  });
  const id = await device.writer.create(memberType, {
    email: 'typo@example.com',
  });
  await device.sync.syncNow();
  await inviteAgain(
    device,
    await device.records.get(memberType, id),
    'right@example.com',
  );
  expect((await readInvitationMails(device.records))[id]).toBeUndefined();
  await device.sync.syncNow();
  expect((await readInvitationMails(device.records))[id]).toMatchObject({
    to: 'right@example.com',
    status: 'no_server',
  });

  await shareInvitation(device, await device.records.get(memberType, id));
  expect(shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      `Open ${site.server.url} and sign in with right@example.com`,
    ),
  );
});

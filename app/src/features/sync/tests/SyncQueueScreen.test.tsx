import {
  companyType,
  defectType,
  MEGABYTE,
  newId,
  projectType,
} from '@site-records/domain';
import { act, screen } from '@testing-library/react-native';
import { saveServerRows } from '../../../infrastructure/records/saveRows';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';
import { noteLeftWork } from '../../account';

const ALL_SENT = 'The server has all the work done on this device.';

const EMPTY_PULL = {
  records: [],
  removed: [],
  cursor: 'a',
  more: false,
  epoch: 'a',
  serverTime: new Date().toISOString(),
};

const answering = (status, body) => ({
  fetch: async () => Response.json(body, { status }),
});

async function openQueue(device) {
  renderApp(device, 'queue');
  await screen.findByText(/^Nothing is waiting/);
}

/** Leaves work unsent in another account on the same phone. */
async function leaveWork({ platform, account }, email) {
  const other = await offlineDevice();
  const { companyId: id } = other.account;
  const data = { id, name: 'Other Builders' };
  await other.db.write(tx =>
    saveServerRows(tx, [{ table: companyType.table, id, seq: 1, data }]),
  );
  await other.writer.create(projectType, { name: 'Clinic' });
  await noteLeftWork({
    ...other,
    platform,
    account: { ...account, companyId: id, memberId: newId(), email },
  });
}

test('an empty queue says that the server has the work, once the server has answered', async () => {
  await openQueue(await offlineDevice(answering(200, EMPTY_PULL)));
  await screen.findByText(ALL_SENT);
});

test.each([
  [401, 'signed_out', 'Sign in again to sync'],
  [503, 'team_unconfirmed', 'Server restored: team not confirmed'],
])('it does not just after a restore: %i %s', async (status, code, banner) => {
  await openQueue(await offlineDevice(answering(status, { code })));
  await screen.findByText(banner);
  expect(screen.queryByText(ALL_SENT)).toBeNull();
});

test.each([
  ['admin@example.com', 'Other Builders'],
  ['colleague@example.com', 'another sign-in'],
])('nor while %s has unsent work in another account', async (email, whose) => {
  const device = await offlineDevice(answering(200, EMPTY_PULL));
  await leaveWork(device, email);
  await openQueue(device);
  await screen.findByText(`Unsent work for ${whose}`);
  expect(screen.queryByText(ALL_SENT)).toBeNull();
  expect(screen.queryByText('Synced')).toBeNull();
});

test('the queue says how much is left and, once a piece has gone, how long that will take', async () => {
  let endPiece;
  const replies = {
    '/files': { uploadUrl: '/blobs/a', uploaded: false, offset: MEGABYTE },
  };
  const device = await offlineDevice({
    fetch: async (url, { method, body }) =>
      method === 'PATCH'
        ? new Promise(resolve => (endPiece = resolve))
        : Response.json(
            url === '/sync/push'
              ? {
                  results: JSON.parse(body).items.map(({ id }) => ({
                    id,
                    status: 200,
                  })),
                }
              : (replies[url] ?? EMPTY_PULL),
          ),
  });
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  const bytes = Buffer.alloc(4 * MEGABYTE).toString('base64');
  const photoIds = [
    await device.files.keep(projectId, 'photo', `data:,${bytes}`),
  ];
  await device.writer.create(defectType, {
    projectId,
    title: 'Crack',
    photoIds,
  });
  renderApp(device, 'queue');
  await screen.findByText('Uploading, 25%');
  await screen.findByText('1 file (3.0 MB) to send.');

  act(() => endPiece(new Response(null, { status: 204 })));
  await screen.findByText(/^1 file \(2.8 MB\) to send. .* left.$/);
});

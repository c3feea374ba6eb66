import { newId, projectType } from '@site-records/domain';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { DeviceContext } from '../../../hooks/useDevice';
import { outboxItems } from '../../../infrastructure/database/schema';
import { saveServerRows } from '../../../infrastructure/records/saveRows';
import { offlineDevice } from '../../../testing/offlineDevice';
import { useEditProject } from '../hooks/useEditProject';

const PATIENT = { timeout: 20_000 };

test("an old draft does not undo another admin's later change", async () => {
  const device = await offlineDevice();
  const id = newId();
  const onSaved = jest.fn();
  async function editAfterPulling(seq, siteAddress) {
    const data = {
      id,
      name: 'Harbour',
      siteAddress,
      startDate: null,
      timeZone: 'UTC',
      status: 'active',
    };
    await device.db.write(tx =>
      saveServerRows(tx, [{ table: 'project', id, seq, data }]),
    );
    const project = await device.records.get(projectType, id);
    return renderHook(() => useEditProject(project, onSaved), {
      wrapper: props => <DeviceContext.Provider value={device} {...props} />,
    });
  }

  const first = await editAfterPulling(1, '1 Sample St');
  await act(async () => first.result.current.set('name', 'Harbour East'));
  first.unmount();
  const { result } = await editAfterPulling(2, '7 Sample St');
  await waitFor(
    () => expect(result.current.values.name).toBe('Harbour East'),
    PATIENT,
  );
  expect(result.current.values.siteAddress).toBe('7 Sample St');
  await act(async () => result.current.submit());
  await waitFor(() => expect(onSaved).toHaveBeenCalled(), PATIENT);

  expect(await device.db.sql.select().from(outboxItems)).toMatchObject([
    { payload: '{"name":"Harbour East"}', baseSeq: 2 },
  ]);
});

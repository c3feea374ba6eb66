import { projectType } from '@site-records/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { offlineDevice } from '../../testing/offlineDevice';
import '../../testing/renderApp';
import { DeviceContext } from '../useDevice';
import { queryClientFor } from '../useRead';
import { useRecord } from '../useRecords';

test.each(['before', 'during'])(
  'a screen that closed %s a write never reopens on the old record',
  async when => {
    const device = await offlineDevice();
    const id = await device.writer.create(projectType, { name: 'Old' });
    const client = queryClientFor(device);
    const wrapper = ({ children }) => (
      <DeviceContext value={device}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </DeviceContext>
    );
    const open = () =>
      renderHook(() => useRecord(projectType, id).data?.name, { wrapper });

    const first = open();
    await waitFor(() => expect(first.result.current).toBe('Old'));
    if (when === 'before') {
      first.unmount();
    } else {
      device.db.onChange(() => first.unmount());
    }
    await device.writer.update(projectType, { id, seq: 0 }, { name: 'New' });
    await device.db.idle();

    const second = open();
    expect(second.result.current).not.toBe('Old');
    await waitFor(() => expect(second.result.current).toBe('New'));
  },
);

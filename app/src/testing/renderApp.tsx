import { timeoutManager } from '@tanstack/react-query';
import { configure, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import * as reads from '../hooks/useRead';

configure({ asyncUtilTimeout: 20_000 });

// The query cache's five-minute timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  setInterval: (callback, ms) => setInterval(callback, ms).unref(),
  clearTimeout,
  clearInterval,
});

/** Renders the whole native app on a device's data, opened at a screen's path. */
export function renderApp({ platform }, path = '') {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(`siterecords://${path}`);
  // The real database and sync update screens in their own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return render(<App platform={platform} />);
}

/** As `renderApp`, and gives the device that the app opened: its screens hear only of writes that go through that one. */
export async function runApp(device, path) {
  const opening = jest.spyOn(reads, 'queryClientFor').mockClear();
  renderApp(device, path);
  await waitFor(() => expect(opening).toHaveBeenCalled(), { interval: 5 });
  return {
    device: opening.mock.calls[0][0],
    queries: opening.mock.results[0].value,
  };
}

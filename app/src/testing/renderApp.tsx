import { timeoutManager } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';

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

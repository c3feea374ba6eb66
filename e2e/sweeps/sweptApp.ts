import { getStateFromPath, StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { pause } from '../../app/src/infrastructure/pause';
import { runApp } from '../../app/src/testing/renderApp';

// A sweep opens hundreds of sheets, and need not wait for each to slide away.
jest.mock('../../app/src/components/afterClosing', () =>
  require('../../app/src/components/afterClosing.web'),
);

const isHost = node => typeof node.type === 'string';

/** What is drawn under `node`, less the screens that others cover, and Today's count, which lags on purpose. */
function drawn(node, found = []) {
  if (typeof node === 'string') {
    found.push(node);
  } else if (
    !node.props['aria-hidden'] &&
    node.props.testID !== 'today-count'
  ) {
    if (isHost(node)) {
      found.push(node);
    }
    node.children.forEach(child => drawn(child, found));
  }
  return found;
}

const textOf = parts =>
  parts.flatMap(part =>
    typeof part === 'string'
      ? [part]
      : part.type === 'TextInput'
        ? [part.props.value]
        : [],
  );

export const nameOf = control =>
  control.props.accessibilityLabel ??
  control.props['aria-label'] ??
  textOf(drawn(control)).join(' ');

const tappable = parts =>
  parts.filter(
    part => part.props?.onClick && !part.props.accessibilityState?.disabled,
  );

/** The whole native app on a platform, read and driven with no knowledge of any one screen. */
export async function startApp(platform, url = '') {
  const { device, queries } = await runApp({ platform }, url.slice(1));

  const container = () =>
    screen.UNSAFE_root.findAll(one => one.props.linking)[0];
  const navigation = () => container()?.props.ref.current;

  /** The open sheet if there is one, and otherwise the open screen. */
  function front() {
    const all = drawn(screen.UNSAFE_root);
    const sheet = all.findLast(part => part.type === 'Modal');
    return sheet ? drawn(sheet) : all;
  }

  const app = {
    device,
    queries,
    navigation,
    text: () => textOf(front()),
    controls: () => tappable(front()),
    control: name => app.controls().find(one => nameOf(one) === name),
    inputs: () => front().filter(part => part.type === 'TextInput'),
    groups: () =>
      front()
        .filter(part => part.props?.role === 'radiogroup')
        .map(group => tappable(drawn(group))),
    mainActions: () =>
      front()
        .filter(part => part.props?.testID === 'bar')
        .flatMap(bar => tappable(drawn(bar))),
    sheet: () => front().find(part => part.type === 'Modal'),
    /** The screens that are open, from the bottom up. */
    stack: () =>
      navigation()
        ?.getRootState()
        .routes.map(({ name }) => name),

    /** Waits until the screen has drawn what it read. */
    async settled() {
      let [before, now] = [null, ''];
      const busy = () =>
        queries.isFetching({ queryKey: ['read'] }) ||
        app.text().includes('Exporting');
      while (before !== now || busy()) {
        await device.db.idle();
        await pause(10);
        [before, now] = [now, app.text().join()];
      }
    },

    /** Shows an address in place of whatever is open, with no reload. */
    async open(address) {
      const { config } = container().props.linking;
      const left = navigation().getCurrentRoute().key;
      // A screen that is handed to an outsider turns down the first try to leave it.
      while (navigation().getCurrentRoute().key === left) {
        act(() => navigation().resetRoot(getStateFromPath(address, config)));
        await app.settled();
      }
    },

    /** Opens each address over the one before, so that all stay open. */
    async openAll(addresses) {
      const { config } = container().props.linking;
      const routes = addresses.map(address =>
        getStateFromPath(address, config).routes.at(-1),
      );
      act(() =>
        navigation().resetRoot({ routes: [{ name: 'Tabs' }, ...routes] }),
      );
      await app.settled();
    },

    goBack: () =>
      act(() =>
        navigation().dispatch({
          ...StackActions.pop(),
          target: navigation().getRootState().key,
        }),
      ),

    async stop() {
      screen.unmount();
      await device.db.idle();
      queries.clear();
    },
  };
  while (!navigation()?.isReady()) {
    await pause(5);
  }
  await app.settled();
  return app;
}

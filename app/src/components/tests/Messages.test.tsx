import { act, render, screen } from '@testing-library/react-native';
import { tell } from '../../hooks/useAction';
import { Messages } from '../Messages';

const screenWith = sheet => (
  <>
    {sheet && <Messages layer="sheet" />}
    <Messages layer="screen" />
  </>
);

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  render(screenWith(true));
  act(() => tell('Signed in'));
});

test('a message outlasts the sheet that it was told on', async () => {
  screen.rerender(screenWith(false));
  expect(screen.getAllByText('Signed in')).toHaveLength(1);
  await wait(5000);
  expect(screen.queryByText('Signed in')).toBeNull();
});

test('a message that is told as the last one goes is still shown', async () => {
  for (let after = 2400; after < 3100; after += 10) {
    act(() => tell('Saved'));
    await wait(after);
    act(() => tell('Sent'));
    await wait(500);
    expect(screen.getAllByText('Sent')).toHaveLength(1);
  }
});

test('a message that has gone does not come back when its sheet closes', async () => {
  expect(screen.getAllByText('Signed in')).toHaveLength(1);
  await wait(5000);
  screen.rerender(screenWith(false));
  expect(screen.queryByText('Signed in')).toBeNull();
});

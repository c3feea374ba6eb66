import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// Each finds its control and acts in the same tick: an event on an element that has since been replaced is silently dropped.

export const pressFound = find => waitFor(() => void fireEvent.press(find()));

export const typeInFound = (find, text) =>
  waitFor(() => void fireEvent.changeText(find(), text));

export const press = (name, role = 'button') =>
  pressFound(() => screen.getByRole(role, { name }));

export const type = (label, text) =>
  typeInFound(() => screen.getByLabelText(label), text);

/** A finger's tap, `at` some millisecond. A bare `press` has no time or place, so it is never half of a double tap. */
export const tapAt = (control, at, pageX = 195, pageY = 800) =>
  fireEvent.press(control, { nativeEvent: { timestamp: at, pageX, pageY } });

export const sees = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

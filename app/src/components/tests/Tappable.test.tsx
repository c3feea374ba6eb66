import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { tapAt } from '../../testing/gestures';
import { forgetTap } from '../secondTap';
import { Tappable } from '../Tappable';

let acted;

const controls = (names, more) =>
  names.map(name => (
    <Tappable
      key={name}
      role="button"
      aria-label={name}
      onPress={() => acted.push(name)}
      {...more}
    />
  ));
const show = (...args) => render(<View>{controls(...args)}</View>);
const tap = (name, ...when) => tapAt(screen.getByLabelText(name), ...when);

beforeEach(() => {
  acted = [];
  forgetTap();
});

test.each([100, 350, 690])(
  'a second tap after %i ms misses the control that took the place of the first',
  gap => {
    show(['Save', 'Close']);
    tap('Save', 1000);
    tap('Close', 1000 + gap, 210, 790);
    expect(acted).toEqual(['Save']);
  },
);

test('a tap elsewhere, or after a pause, acts at once', () => {
  show(['Save', 'Close', 'Edit']);
  tap('Save', 1000);
  tap('Close', 1700);
  tap('Edit', 1750, 350, 60);
  expect(acted).toEqual(['Save', 'Close', 'Edit']);
});

test('hammering never gets through, but a run of Backs does', () => {
  show(['Save', 'Close', 'Back']);
  tap('Save', 1000);
  [1400, 1800, 2200].forEach(at => tap('Close', at));
  [5000, 5400, 5800].forEach(at => tap('Back', at));
  expect(acted).toEqual(['Save', 'Back', 'Back']);
});

test('choices scrolled under one spot are each taken, and none is cleared by a double tap', () => {
  show(['Pass 1', 'Pass 2'], { role: 'radio' });
  tap('Pass 1', 1000);
  tap('Pass 1', 1100);
  tap('Pass 2', 1200);
  expect(acted).toEqual(['Pass 1', 'Pass 2']);
});

test('a choice that closes its sheet guards what lay under it', () => {
  show(['Rain'], { role: 'radio' });
  tap('Rain', 1000);
  screen.rerender(<View>{controls(['Sign off day'])}</View>);
  tap('Sign off day', 1300);
  expect(acted).toEqual(['Rain']);
});

test('a control that repeats takes every tap', () => {
  show(['Next photo'], { repeats: true });
  [1000, 1150, 1300].forEach(at => tap('Next photo', at));
  expect(acted).toHaveLength(3);
});

test('a key pressed twice acts once', () => {
  show(['Pass the rest', 'Sign stage']);
  tap('Pass the rest', 1000, 0, 0);
  tap('Pass the rest', 1200, 0, 0);
  tap('Sign stage', 1400, 0, 0);
  expect(acted).toEqual(['Pass the rest', 'Sign stage']);
});

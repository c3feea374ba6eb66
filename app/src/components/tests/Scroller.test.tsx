import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { Scroller } from '../Scroller';

const box = (top, bottom) => ({
  getBoundingClientRect: () => ({ top, bottom }),
});

/** Where it scrolls to once the keyboard has left it 100 to 400 of the screen, scrolled by 50. */
function scrollsFor(field, inside = true) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<Scroller />);
  const view = screen.UNSAFE_getByType(ScrollView);
  view.props.innerViewRef.current = box(50, 2000);
  const scrolls = [];
  Object.assign(view.instance, {
    getNativeScrollRef: () => ({ ...box(100, 400), contains: () => inside }),
    scrollTo: ({ y }) => scrolls.push(y),
  });
  fireEvent(view, 'layout', {});
  return scrolls;
}

test('a covered field is brought up, with room for its hint', () => {
  expect(scrollsFor(box(552, 600))).toEqual([50 + 200 + 32]);
});

test('a field taller than the view keeps its top on show', () => {
  expect(scrollsFor(box(300, 900))).toEqual([50 + 200]);
});

test('nothing moves for a field on show, one in a sheet above, or none', () => {
  expect(scrollsFor(box(200, 248))).toEqual([]);
  expect(scrollsFor(box(552, 600), false)).toEqual([]);
  expect(scrollsFor(null)).toEqual([]);
});

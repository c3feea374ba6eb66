import { defectType, newsOf } from '../..';

test('an assignee hears of a reopening once, and not of their own', () => {
  const ready = {
    title: 'Chipped tile',
    assigneeMemberId: 'tiler',
    history: [],
  };
  const after = (by, from = 'ready_for_check') => ({
    ...ready,
    history: [{ id: 'a', from, status: 'open', by }],
  });
  expect(newsOf(defectType, after('boss'), ready)).toEqual({
    memberId: 'tiler',
    text: 'Defect reopened: Chipped tile',
  });
  expect(newsOf(defectType, after('boss'), after('boss'))).toBeNull();
  expect(newsOf(defectType, after('tiler'), ready)).toBeNull();
  expect(newsOf(defectType, after('boss', 'open'), ready)).toBeNull();
});

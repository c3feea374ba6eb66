import { bareRevision } from '..';

test('a revision loses only the word for one', () => {
  expect(
    [
      'Rev 2',
      'REV. B',
      'rev2',
      'RevC1',
      'Revision: P3',
      'Rev',
      'Review',
      'Revised 2',
    ].map(bareRevision),
  ).toEqual(['2', 'B', '2', 'C1', 'P3', 'Rev', 'Review', 'Revised 2']);
});

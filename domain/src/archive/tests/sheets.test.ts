import { RECORD_TYPES } from '../../registry';
import { sheetsOf } from '../sheets';

test('no sheet has two columns of one name', () => {
  const repeated = RECORD_TYPES.flatMap(type => sheetsOf(type, [], {})).flatMap(
    ({ name, headings }) =>
      headings
        .filter((heading, place) => headings.indexOf(heading) < place)
        .map(heading => `${name}: ${heading}`),
  );
  expect(repeated).toEqual([]);
});

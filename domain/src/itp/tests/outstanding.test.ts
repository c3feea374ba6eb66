import { lotStandings, outstandingText, summariseStage } from '..';

const [MONDAY, TUESDAY] = ['2027-01-04T00:00:00Z', '2027-01-05T00:00:00Z'];

const STAGE = { id: 's', title: 'Steel', items: [{ id: 'cover' }] };

/** A register line as 0.1.0 stored it, which says when and not what was known. */
const oldLine = (itpId, previousItpId, more) => ({
  itpId,
  previousItpId,
  stages: [{ id: 's', progress: 'signed', failed: [], passed: [], ...more }],
});

const on = at => [{ itemId: 'cover', at }];

const OLD_CLOSING = {
  sourceItpId: 'first',
  sourceStageId: 's',
  sourceItemId: 'cover',
  status: 'closed',
  history: [],
  failsKnown: null,
};

const left = (lines, defects = []) =>
  outstandingText(
    lotStandings({ lines, defects, unseenFails: [] }).get('first').outstanding,
  );

const after = (line, outcome, locked) => ({
  ...line,
  stages: [
    summariseStage(
      STAGE,
      {
        locked,
        witness: null,
        results: [{ itemId: 'cover', outcome, recordedAt: TUESDAY }],
      },
      line.stages[0],
      new Map(),
    ),
  ],
});

describe('what 0.1.0 stored', () => {
  const failed = oldLine('first', null, { failed: on(MONDAY) });

  test('stays cleared by its later pass or closed defect, and only by those', () => {
    const passed = at => oldLine('again', 'first', { passed: on(at) });
    expect(left([failed])).toBe('1 failed item outstanding');
    expect(left([failed, passed(TUESDAY)])).toBe('');
    expect(left([failed, passed('2027-01-01T00:00:00Z')])).not.toBe('');
    expect(left([failed], [OLD_CLOSING])).toBe('');
  });

  test('is cleared by a pass that was recorded then and is signed now', () => {
    const begun = oldLine('again', 'first', { progress: 'started' });
    expect(left([failed, after(begun, 'pass', true)])).toBe('');
  });

  test('does not clear a Fail that is recorded now', () => {
    expect(left([after(failed, 'fail', true)], [OLD_CLOSING])).toBe('');
    const again = after(after(failed, 'pass', false), 'fail', true);
    const passed = oldLine('again', 'first', { passed: on(TUESDAY) });
    expect(left([again, passed], [OLD_CLOSING])).toBe(
      '1 failed item outstanding',
    );
  });
});

import { workOn } from './inspector';
import { correctResult, enterResults, ncrOn, raiseNcrOn } from './laboratory';
import { awaits, LATER, outstandingItems, stageOf } from './lotModel';

/**
 * The steps of a random history that enter results and move NCRs. Each is given the lot as one person
 * is shown it, does its work on their device, and returns the act for the model, if there was one to do.
 */
export const LATER_STEPS = {
  async result({ device }, { itps }, [a, b, c]) {
    const ready = [...itps.values()].filter(
      itp => awaits(itp) || itp.tests.size > 0,
    );
    const itp = ready[a % ready.length];
    if (!itp) {
      return undefined;
    }
    const work = workOn(device, itp.id, stageOf(LATER));
    const failed = (b + c) % 2 === 0;
    const value = { outcome: failed ? 'fail' : 'pass' };
    const corrects = [...itp.tests.keys()];
    const [test] = corrects[0]
      ? [await correctResult(work, corrects[0], value)]
      : await enterResults(work, { [LATER]: value });
    return { kind: 'result', itp: itp.id, test, failed, corrects };
  },

  async raiseNcr({ device }, lot, [a, b]) {
    const itp = [...lot.itps.keys()][a % lot.itps.size];
    const items = outstandingItems(lot, itp).filter(one =>
      lot.itps.get(itp).cells.has(one),
    );
    const item = items[b % items.length];
    if (!item && b % 4 > 0) {
      return undefined;
    }
    const { id: ncr } = await raiseNcrOn(workOn(device, itp), item);
    return { kind: 'raiseNcr', itp, item, ncr };
  },

  /** Only its author moves one on, since two closings of one NCR are a conflict. */
  async moveNcr({ device, name }, { ncrs }, [a]) {
    const open = [...ncrs.values()].filter(
      one => !one.closed && one.raised.by === name,
    );
    const { id: ncr, approved } = open[a % open.length] ?? {};
    if (!ncr) {
      return undefined;
    }
    await ncrOn(device, ncr)[approved ? 'close' : 'approve']();
    return { kind: approved ? 'closeNcr' : 'approveNcr', ncr };
  },
};

import {
  dueOn,
  isProposed,
  itpSummaryType,
  itpTitle,
  itpType,
  ncrType,
  needsAnotherApprover,
  readResultsAwaited,
  releaseRequestType,
  requestStanding,
  standingDecisions,
  type Ncr,
} from '../itp';
import { counted, dotted, grouped, type MemberActor } from '../records';
import { addDays } from '../time';
import type { TodaySource } from './todayLine';

/** A result shows this many days before it is due. */
const NOTICE_DAYS = 2;

export const resultsDue: TodaySource = {
  kind: 'resultDue',
  many: 'tests due',
  async lines(reader, { project, today }) {
    const horizon = addDays(today, NOTICE_DAYS);
    const lots = await readResultsAwaited(reader, project.id);
    return lots.flatMap(({ line, awaited }) => {
      const due = awaited
        .map(one => ({ ...one, due: dueOn(one, project.timeZone) }))
        .filter(one => one.due <= horizon)
        .sort((a, b) => (a.due < b.due ? -1 : 1));
      const tests = grouped(
        due,
        one => `${one.stageId}/${one.itemId}/${one.columnId}`,
      );
      return [...tests].flatMap(([key, some]) =>
        some.slice(0, 1).map(first => ({
          key: `${line.itpId}/${key}`,
          title: `${first.name}: ${counted(some.length, 'result')}`,
          detail: dotted(line.name, line.location),
          since: line.createdAt,
          due: first.due,
          table: itpSummaryType.table,
          record: line,
        })),
      );
    });
  },
};

/** What an NCR waits for, and whether that is this member's to do. */
function ncrNextStep(ncr: Ncr, { memberId }: MemberActor) {
  if (ncr.status === 'approved') {
    return { step: 'Approved: to be closed', mine: true };
  }
  if (!isProposed(ncr)) {
    return { step: 'Needs a cause and disposition', mine: true };
  }
  if (standingDecisions(ncr).some(one => !one.approved)) {
    return { step: 'Its disposition was refused', mine: true };
  }
  const mine = !needsAnotherApprover(ncr) || ncr.createdBy !== memberId;
  return { step: 'Needs approval', mine };
}

export const ncrsOpen: TodaySource = {
  kind: 'ncrOpen',
  many: 'NCRs',
  async lines(reader, { project, actor, now }) {
    const open = { by: { openIn: project.id } };
    // A request that waits for its answer has a line of its own.
    const asked = (await reader.list(releaseRequestType, open))
      .filter(request => requestStanding(request, now) === 'waiting')
      .map(request => request.ncrId);
    const ncrs = (await reader.list(ncrType, open)).filter(
      ncr =>
        ncr.status !== 'open' || !isProposed(ncr) || !asked.includes(ncr.id),
    );
    const lines = [];
    for (const ncr of ncrs) {
      const itp = await reader.get(itpType, ncr.itpId);
      const { step, mine } = ncrNextStep(ncr, actor);
      lines.push({
        key: ncr.id,
        title: `${ncr.number ? ncrType.title(ncr) : 'NCR'}: ${ncr.description}`,
        detail: dotted(mine && step, itp && itpTitle(itp)),
        ...(!mine && { waitingOn: 'Another approver' }),
        since: ncr.createdAt,
        table: ncrType.table,
        record: ncr,
      });
    }
    return lines;
  },
};

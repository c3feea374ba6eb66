import {
  clientCopyType,
  clientKey,
  delaySpan,
  dotted,
  linesOf,
  minutesCovered,
  type ClientCopy,
  type DiaryLine,
} from '@site-records/domain';
import { quiet, warning, type Paragraph } from '../../../pdf/document';
import { serverNotice } from '../../../sealing/documents/serverNotice';
import type { Sealable } from '../../../sealing/sealable';
import { checkSignedDay } from '../checkSignedDay';
import { addendaBlocks, dayBlocks } from '../dayBlocks';
import { readDay } from '../readDays';
import { longDay, momentsBefore, siteFact } from '../sealableDay';
import { signedText } from '../signatures';
import { lostFilesOf } from './withheld';

const LEFT_OUT =
  'This is the client’s copy. It leaves out entries that the builder marks as internal, and the builder’s own administration. It gives sign-ins as counts, and only the type and time of an incident.';

/** The pages of a client's copy. Only counts and verdicts come from the server's own records, and none of their words. */
export const sealableCopy: Sealable<ClientCopy> = {
  type: clientCopyType,
  async describe(copy, source) {
    const { reader, company, project } = source;
    const { date, follows, addenda, signoffId } = copy;
    const day = await readDay(date, source);
    const signoff = day.signoffs.find(({ id }) => id === signoffId);
    const earlier = day.signoffs.filter(({ id }) => follows.includes(id));
    const check = signoff && (await checkSignedDay(signoff, day, reader));
    const doubted = new Set(
      [...(check?.unrecorded ?? []), ...(check?.differing ?? [])].map(
        clientKey,
      ),
    );
    const marks = new Map<DiaryLine, Paragraph[]>(
      [...linesOf(copy), ...addenda.map(({ line }) => line)]
        .filter(({ key }) => doubted.has(key))
        .map(line => [
          line,
          [warning('Not as the builder’s records have it.')],
        ]),
    );
    const delays = day.delays.filter(({ id }) =>
      copy.entries.some(({ recordId }) => recordId === id),
    );
    const totals = {
      workforce: day.workforce.total,
      delayMinutes: minutesCovered(delays.map(delaySpan), day.span),
    };
    const page = { date, timeZone: day.timeZone, marks, totals };
    const where = siteFact(project.siteAddress, page);
    const lost = await lostFilesOf(reader, [signoffId]);
    const isAddendum = follows.length > 0;
    const addsTo = earlier.map(one => ({
      label: 'Adds to the sign-off by',
      lines: [signedText(one, day.timeZone)],
    }));
    return {
      context: {
        ...(!isAddendum && totals),
        differing: [...marks.keys()].map(({ key }) => key),
      },
      follows: momentsBefore(copy, earlier),
      document: {
        eyebrow: dotted(company.name, 'Site diary'),
        title: `${isAddendum ? 'Addendum to ' : ''}${longDay(date)}`,
        subtitle: project.name,
        badge: { pill: 'Client’s copy', tone: marks.size ? 'hold' : 'pass' },
        footer: dotted(clientCopyType.title(copy), project.name),
        blocks: [
          serverNotice('hold', 'Some signed lines are marked below.', [
            marks.size > 0 &&
              'When this copy was sealed, the builder’s records had changed them or did not hold them.',
          ]),
          serverNotice('hold', 'Some of this day’s files were lost.', [
            lost.length > 0 && 'It was sealed without them.',
          ]),
          ...(isAddendum
            ? [
                { kind: 'facts' as const, facts: [where, ...addsTo] },
                ...addendaBlocks(addenda, page),
              ]
            : dayBlocks(
                { ...copy, delayMinutes: totals.delayMinutes },
                page,
                where,
              )),
          { kind: 'text', lines: [quiet(LEFT_OUT)] },
        ],
      },
    };
  },
};

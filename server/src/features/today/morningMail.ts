import {
  counted,
  dotted,
  formatDay,
  grouped,
  memberType,
  projectType,
  readToday,
  shownTo,
  siteDate,
  siteInstant,
  TODAY_SOURCES,
  todayDetail,
  type Member,
  type MemberActor,
  type PlacedLine,
  type RecordType,
  type SiteRecord,
  type TodayReader,
} from '@site-records/domain';
import { currentActor } from '../../access/projectAccess';
import type { ServerContext } from '../../context';
import { repeatEvery } from '../../repeatEvery';
import type { StoredRecords } from '../../storage/storedRecords';
import { claimMorning, lastMornings, wantsMorningMail } from './mornings';

/** On the site's clock. A server that was off all morning skips the day. */
const [FROM, UNTIL] = ['06:00', '12:00'];

const EVERY_MS = 2 * 60_000;

const MOST_OF_A_KIND = 10;

/** Reads as the member's own device would, so that the mail tells nothing that the app would not. */
function readerFor(actor: MemberActor, stored: StoredRecords): TodayReader {
  const shown = <R extends SiteRecord>(type: RecordType<R>, record?: R) =>
    (record && (shownTo(actor, type, record) ?? type.whenNamed?.(record))) as
      R | undefined;
  return {
    get: async (type, id) => shown(type, await stored.get(type, id)),
    list: async (type, filter) =>
      (await stored.list(type, filter)).flatMap(
        record => (shownTo(actor, type, record) as typeof record) ?? [],
      ),
    inDiary: (projectId, span) => stored.aroundDiary(projectId, span),
  };
}

const oneLine = (line: PlacedLine) =>
  `- ${dotted(line.title, todayDetail(line), line.flag, line.when).replace(/\s+/g, ' ')}`;

function section(heading: string, lines: PlacedLine[]): string[] {
  const kinds = grouped(lines, line => line.kind);
  const rows = TODAY_SOURCES.flatMap(({ kind, many }) => {
    const all = kinds.get(kind) ?? [];
    const more = all.length - MOST_OF_A_KIND;
    return [
      ...all.slice(0, MOST_OF_A_KIND).map(oneLine),
      ...(more > 0 ? [`- More ${many}: ${more}`] : []),
    ];
  });
  return rows.length > 0 ? [`${heading} (${lines.length})`, ...rows, ''] : [];
}

async function mailMember(
  { db, ledger, mail, settings }: ServerContext,
  member: Member,
  timeZone: string,
  now: string,
) {
  const actor = (await currentActor(db, member)) as MemberActor;
  const stored = ledger.read(member.companyId);
  const projectIds = (await stored.list(projectType))
    .filter(project => project.timeZone === timeZone)
    .map(project => project.id)
    .filter(id => actor.projectIds?.includes(id) ?? true);
  const inZone = { ...actor, projectIds };
  const reader = readerFor(inZone, stored);
  const lines: PlacedLine[] = [];
  for (const source of projectIds.length > 0 ? TODAY_SOURCES : []) {
    lines.push(...(await readToday(reader, source, inZone, now)));
  }
  const mine = lines.filter(line => !line.waitingOn);
  const others = lines.filter(line => line.waitingOn);
  const date = siteDate(now, timeZone);
  await ledger.write(member.companyId, async tx => {
    const first = await claimMorning(tx.trx, member.id, timeZone, date);
    if (first && lines.length > 0) {
      await mail.add(tx, {
        to: member.email,
        subject: `Today, ${formatDay(date, 'ddd D MMM')}: ${
          mine.length > 0
            ? `${counted(mine.length, 'thing')} for you`
            : `${others.length} waiting on others`
        }`,
        text: [
          ...section('For you', mine),
          ...section('Waiting on others', others),
          `Open ${settings.publicUrl ? `${settings.publicUrl}/today` : 'Today in Site Records'} to deal with these, or to switch this mail off.`,
        ].join('\n'),
        projectId: null,
        aboutId: null,
        senderId: member.id,
        toOutsider: false,
      });
    }
  });
}

function isMorning(timeZone: string, now: string) {
  const at = (time: string) =>
    siteInstant(siteDate(now, timeZone), time, timeZone);
  return now >= at(FROM) && now < at(UNTIL);
}

/** Mails each member their Today, once for each time zone that their projects are in. */
export async function mailMornings(
  context: ServerContext,
  now = new Date().toISOString(),
): Promise<void> {
  const { db, ledger } = context;
  const rows = await db
    .selectFrom('records')
    .select('companyId')
    .distinct()
    .where('tableName', '=', projectType.table)
    .execute();
  for (const { companyId } of rows) {
    const stored = ledger.read(companyId);
    const active = { statuses: ['active'] };
    const projects = await stored.list(projectType, active);
    const zones = [...new Set(projects.map(one => one.timeZone))].filter(zone =>
      isMorning(zone, now),
    );
    const members = zones.length ? await stored.list(memberType, active) : [];
    for (const member of members) {
      const last = await lastMornings(db, member.id);
      const due = zones.filter(zone => last.get(zone) !== siteDate(now, zone));
      if (due.length > 0 && (await wantsMorningMail(db, member.id))) {
        for (const zone of due) {
          await mailMember(context, member, zone, now);
        }
      }
    }
  }
}

/** It first looks some minutes after the start, when the phones that were waiting to sync have had their turn. */
export function startMorningMail(context: ServerContext) {
  const started = Date.now();
  return repeatEvery(EVERY_MS, 'Mailing Today', async () => {
    if (context.mail.send && Date.now() - started >= EVERY_MS) {
      await mailMornings(context);
    }
  });
}

import {
  dotted,
  followUpKind,
  itpSummaryType,
  latestMail,
  mailType,
  mayShareLink,
  newId,
  projectType,
  releaseRequestType,
  siteDateTime,
  type ReleaseRequest,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';
import {
  creating,
  updating,
} from '../../../infrastructure/records/recordWriter';

/** An ITP's requests, oldest first, each with how its mail went. */
export async function readRequests(records: LocalRecords, itpId: string) {
  const requests = await records.list(releaseRequestType, { by: { itpId } });
  const aboutId = requests.map(one => one.linkId);
  const all = aboutId[0]
    ? await records.list(mailType, { by: { aboutId } })
    : [];
  return requests.map(request => {
    const mails = all.filter(mail => mail.aboutId === request.linkId);
    return {
      request,
      mail: latestMail(mails),
      shareable: request.receivedAt
        ? mayShareLink(request, mails)
        : !request.email,
    };
  });
}

export type RequestInHand = Awaited<ReturnType<typeof readRequests>>[number];

const FIRST_LOOK = 20;

/** Whoever the project last asked as this party, or as any if none is named. */
export async function readContact(
  records: LocalRecords,
  projectId: string,
  party: string,
) {
  for (let limit = FIRST_LOOK; ; limit *= 10) {
    const recent = await records.newest(
      releaseRequestType,
      { projectId },
      limit,
    );
    const found = recent.find(one => !party || one.party === party);
    if (found || recent.length < limit) {
      return found;
    }
  }
}

/** The template's other lots that have this stage unsigned, and no open request to this party. */
export async function readOtherLots(
  records: LocalRecords,
  { projectId, templateId, itpId, stageId, party }: OtherLotsOf,
) {
  const from = `${projectId} ${templateId} `;
  const lines = await records.list(itpSummaryType, {
    by: { place: { from, to: `${from.trim()}!` } },
    statuses: ['open', 'open_failed', 'held', 'held_failed'],
  });
  const open = await records.list(releaseRequestType, {
    by: { openIn: projectId },
  });
  const asked = new Set(
    open
      .filter(one => one.stageId === stageId && one.party === party)
      .map(one => one.itpId),
  );
  return lines
    .filter(
      line =>
        line.itpId !== itpId &&
        !asked.has(line.itpId) &&
        line.stages.some(
          one => one.id === stageId && one.progress !== 'signed',
        ),
    )
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(line => ({
      itpId: line.itpId,
      name: dotted(line.location, followUpKind(line)?.toLowerCase()),
    }));
}

export type OtherLotsOf = Record<
  'projectId' | 'templateId' | 'itpId' | 'stageId' | 'party',
  string
>;

/** What a request is about. */
export type Asked = Pick<ReleaseRequest, 'itpId'> &
  Partial<Pick<ReleaseRequest, 'stageId' | 'ncrId'>>;

export type Notice = Pick<
  ReleaseRequest,
  'party' | 'name' | 'email' | 'inspectAt' | 'noticeHours' | 'message'
>;

const cancelling = (request: Seen<ReleaseRequest>) =>
  updating(releaseRequestType, request, { cancelled: true });

/** Gives one notice for all these lots, in place of the request that it `replaces`. */
export function giveNotice(
  { writer }: Device,
  lots: readonly Asked[],
  notice: Notice,
  replaces?: Seen<ReleaseRequest>,
) {
  const noticeId = newId();
  return writer.commit([
    ...(replaces ? [cancelling(replaces)] : []),
    ...lots.map(lot =>
      creating(releaseRequestType, { ...lot, ...notice, noticeId }),
    ),
  ]);
}

export const remind = ({ writer }: Device, request: Seen<ReleaseRequest>) =>
  writer.update(releaseRequestType, request, { reminders: [{ id: newId() }] });

export const readSameNotice = (records: LocalRecords, linkId: string) =>
  records.list(releaseRequestType, { by: { linkId }, statuses: ['open'] });

export const cancelRequests = (
  { writer }: Device,
  requests: readonly Seen<ReleaseRequest>[],
) => writer.commit(requests.map(cancelling));

/** Needs a signal, since only the server can make a link. */
export async function shareLink(device: Device, request: ReleaseRequest) {
  const { api, sync, records, platform } = device;
  await sync.syncRecordsNow();
  const { url } = await api.post<{ url: string }>(
    `/release-requests/${request.id}/link`,
    {},
    'url',
  );
  void sync.syncRecordsNow();
  const { projectId, subject, inspectAt, timeZone } = request;
  const project = await records.get(projectType, projectId);
  const about = dotted(
    subject,
    project?.name,
    inspectAt && `Inspection ${siteDateTime(inspectAt, timeZone)}`,
  );
  return platform.shareText(
    `${about}\nSee the results and answer here: ${url}`,
  );
}

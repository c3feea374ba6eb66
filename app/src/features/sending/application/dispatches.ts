import {
  dispatchType,
  mailType,
  sealType,
  siteDateTime,
  type Dispatch,
  type Mail,
} from '@site-records/domain';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';
import type { Tone } from '../../../pages/theme';

function outcomeOf(
  { state, reason, seq, linkToken }: Seen<Dispatch>,
  mail: Mail | undefined,
  timeZone: string,
): { tone: Tone; words: string } {
  if (state === 'empty') {
    return { tone: 'quiet', words: reason };
  }
  if (state === 'refused' || state === 'stopped') {
    const word = state === 'refused' ? 'Refused' : 'Not sent';
    return { tone: 'fail', words: `${word}: ${reason}` };
  }
  if (mail?.status === 'accepted') {
    const time = siteDateTime(mail.settledAt ?? mail.createdAt, timeZone);
    return {
      tone: 'pass',
      words: `Sent ${time}${linkToken ? ', as a link' : ''}`,
    };
  }
  if (mail?.status === 'no_server') {
    const words =
      'Not sent: this server sends no mail. Open the client’s copy, and share that.';
    return { tone: 'fail', words };
  }
  const when = seq > 0 ? 'it is sealed' : 'this device has synced';
  return {
    tone: 'hold',
    words:
      state === 'posted' && mail
        ? `Waiting to go. ${mail.reason}`.trim()
        : `Goes once ${when}`,
  };
}

/** To whom a sign-off or a letter went and how, oldest first, with the PDFs that went last. */
export async function readDispatches(
  records: LocalRecords,
  aboutId: string,
  timeZone: string,
) {
  const dispatches = await records.list(dispatchType, { by: { aboutId } });
  const mails = await records.list(mailType, {
    by: { aboutId: dispatches.map(({ id }) => id) },
  });
  const sealIds = dispatches.filter(one => one.sealIds[0]).at(-1)?.sealIds;
  const seals = await records.getMany(sealType, sealIds ?? []);
  return {
    rows: dispatches.map(dispatch => ({
      id: dispatch.id,
      name: dispatch.name,
      email: dispatch.email,
      ...outcomeOf(
        dispatch,
        mails.filter(mail => mail.aboutId === dispatch.id).at(-1),
        timeZone,
      ),
    })),
    pdfs: (sealIds ?? []).flatMap(id => seals.filter(seal => seal.id === id)),
  };
}

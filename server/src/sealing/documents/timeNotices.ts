import { counted, LIMITS } from '@site-records/domain';
import type { MaybeBlock } from '../../pdf/document';
import type { SignedRecord } from '../../pdf/signature/sealedRecord';
import { timeWithOffset } from '../../pdf/wording';
import type { Moment, Signer } from '../sealable';
import { serverNotice } from './serverNotice';

export function clockNotice({ clockSkewMs }: SignedRecord): MaybeBlock {
  const size = Math.abs(clockSkewMs ?? 0);
  const minutes = Math.round(size / 60_000);
  const parts = [
    [Math.floor(minutes / 1440), 'day'],
    [Math.floor(minutes / 60) % 24, 'hour'],
    [minutes % 60, 'minute'],
  ] as const;
  const amount = parts
    .flatMap(([count, unit]) => (count > 0 ? [counted(count, unit)] : []))
    .join(' ');
  const way = (clockSkewMs ?? 0) > 0 ? 'ahead of' : 'behind';
  return (
    size > LIMITS.clockSkewMs &&
    serverNotice(
      'hold',
      `The device’s clock was ${amount} ${way} the server’s.`,
      ['Device times are printed as the device gave them.'],
    )
  );
}

/** By more than honest clocks differ. */
const isWellAfter = (later: string, earlier: string) =>
  Date.parse(later) - Date.parse(earlier) > LIMITS.clockSkewMs;

/** A signature comes after all that it follows, and before the server receives it. */
export function impossibleTimes(
  { receivedAt, firstReceivedAt }: SignedRecord,
  signers: readonly Signer[],
  timeZone: string,
): MaybeBlock {
  const time = (instant: string) => timeWithOffset(instant, timeZone);
  const [received] = [receivedAt, firstReceivedAt].filter(at => !!at).sort();
  return serverNotice(
    'fail',
    'A device’s time cannot be right.',
    signers.map(({ name, signedAt, follows = [] }) => {
      const claim = [
        name,
        ` signed on ${time(signedAt)} by the device’s clock`,
      ];
      const tooSoonFor: Moment | undefined = follows.find(({ at }) =>
        isWellAfter(at, signedAt),
      );
      if (received && isWellAfter(signedAt, received)) {
        return [
          ...claim,
          `, but the server already had the signature on ${time(received)}.`,
        ];
      }
      return (
        tooSoonFor && [
          ...claim,
          `, which is before ${tooSoonFor.what} on ${time(tooSoonFor.at)}.`,
        ]
      );
    }),
  );
}

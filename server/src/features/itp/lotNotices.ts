import { counted, DEFECT_STATUSES } from '@site-records/domain';
import type { MaybeBlock, Pill } from '../../pdf/document';
import { WITH_DIFFERENCES } from '../../sealing/documents/heldAgainst';
import { serverNotice } from '../../sealing/documents/serverNotice';
import { ncrNotices } from './results/stageNcrs';
import type { StageContext } from './stageContext';

function earlierReleases({ earlierStages }: StageContext): MaybeBlock {
  const lines = earlierStages.flatMap((one, index) =>
    [
      one.holdPoint &&
        one.failedItems > 0 && [
          `this earlier hold point was signed with ${counted(one.failedItems, 'failed item')}.`,
        ],
      one.unseenFails > 0 && [
        `the server holds ${counted(one.unseenFails, 'Fail')} on this earlier hold point that its signer did not see.`,
      ],
      ...one.certificatesLacking.map(({ party, refused, declaredMissing }) => [
        `the server ${refused ? 'could not open' : 'had not received'} the certificate given for `,
        party,
        declaredMissing ? '. An admin declared it missing.' : '.',
      ]),
      ...(one.versionHeld?.parties ?? []).map(party => [
        `signed in another version, without the countersignature that version ${one.versionHeld?.version} asks for: `,
        party,
      ]),
    ].map(said => said && [`Stage ${index + 1}, `, one.title, ': ', ...said]),
  );
  return serverNotice('hold', 'An earlier stage was not signed clear.', lines);
}

function stillOpen({ itp, openOnLot }: StageContext): MaybeBlock {
  const { failures, defects } = openOnLot;
  return serverNotice(
    failures.length > 0 ? 'fail' : 'hold',
    'These were outstanding on this lot when this was sealed.',
    [
      ...failures.map(({ reference, stage, item, unseenBySigner }) => [
        reference === itp.reference ? 'Fail in ' : `Fail in ${reference}, `,
        stage,
        unseenBySigner ? ', not seen by its signer: ' : ': ',
        item,
      ]),
      ...defects.map(({ status, title }) => [
        `Defect ${DEFECT_STATUSES[status].toLowerCase()}: `,
        title,
      ]),
    ],
  );
}

const signedInOtherVersion = ({ itp, versionHeld: held }: StageContext) =>
  !!held &&
  serverNotice(
    held.parties.length > 0 ? 'fail' : 'hold',
    `This was signed in version ${itp.templateVersion}, and the server had the ITP in version ${held.version}.`,
    [
      !held.hasStage && 'That version has no such stage.',
      held.addsHold && 'That version makes this stage a hold point.',
      ...held.parties.map(party => [
        'That version asks for a countersignature that this lacks: ',
        party,
      ]),
      ...held.items.map(item => [
        'That version has an item that this lacks, or words differently: ',
        item,
      ]),
    ],
  );

const setAside = ({ failsSetAside }: StageContext) =>
  serverNotice(
    'hold',
    'These failed in another version of the plan, and were set aside.',
    failsSetAside.map(({ version, stage, item }) => [
      `Fail in version ${version}, `,
      stage,
      ': ',
      item,
    ]),
  );

const changedSinceCountersigned = ({ detailsChanged }: StageContext) =>
  serverNotice(
    'hold',
    'A lot detail changed after this stage was countersigned.',
    detailsChanged.map(({ name, label, was, now }) => [
      label,
      ': ',
      was || 'blank',
      ' when countersigned by ',
      name,
      ', and ',
      now || 'blank',
      ' when signed.',
    ]),
  );

const differences = (context: StageContext) =>
  [
    changedSinceCountersigned(context),
    signedInOtherVersion(context),
    setAside(context),
  ].filter(Boolean);

const followsDoubtfulRelease = ({ earlierStages }: StageContext) =>
  earlierStages.some(
    one => one.versionHeld?.parties[0] || one.certificatesLacking[0],
  );

/** What the server holds against the rest of a stage's lot. */
export const lotNotices = (context: StageContext) => [
  ...differences(context),
  earlierReleases(context),
  ...ncrNotices(context.ncrs),
  stillOpen(context),
];

/** A stage that passed does not show green while its lot has a Fail, another version asks more, or a countersignature is in doubt. */
export function withLotInView(badge: Pill, context: StageContext): Pill {
  const { length } = context.openOnLot.failures;
  if (badge.tone !== 'pass') {
    return badge;
  }
  if (length > 0) {
    const pill = `Signed; the lot has ${counted(length, 'failed item')}`;
    return { pill, tone: 'hold' };
  }
  if (context.ncrs.length > 0) {
    return {
      pill: `Signed; see ${counted(context.ncrs.length, 'NCR')}`,
      tone: 'hold',
    };
  }
  return differences(context).length > 0 || followsDoubtfulRelease(context)
    ? WITH_DIFFERENCES
    : badge;
}

import {
  counted,
  daysField,
  checked,
  dotted,
  formatDay,
  LETTER_KINDS,
  workingDaysText,
  type Address,
  type Project,
  type Step,
  type TypedNumber,
} from '@site-records/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { NumberField } from '../../../components/fields/NumberField';
import { SignSheet } from '../../../components/media/SignSheet';
import { Notice } from '../../../components/Notice';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { LeftOut, SendTo, useAddressees } from '../../sending';
import {
  readConfirmation,
  readEventLetter,
  signLetter,
  type Draft,
} from '../application/letters';
import { siteOf } from '../hooks/useDelayEvents';

interface SheetProps {
  project: Project;
  onClose(): void;
}

interface Props extends SheetProps {
  draft: Draft;
  /** Adds what was typed in the sheet. It may throw. */
  finish?(): Partial<Draft>;
  someoneElse?: Address;
  leftOut?: ReactNode;
  children: ReactNode;
}

function LetterSheet(props: Props) {
  const { project, draft, finish, onClose } = props;
  const device = useDevice();
  const to = useAddressees(project.id, props.someoneElse);
  return (
    <SignSheet
      title={LETTER_KINDS[draft.kind]}
      consequence={
        to.any
          ? 'It is sealed, and mailed once this device has synced. It cannot be changed.'
          : 'It is sealed and cannot be changed. It goes to nobody until you send or share it.'
      }
      timeZone={project.timeZone}
      sends={to.any}
      onSign={async signature =>
        signLetter(device, { ...draft, ...finish?.() }, signature, to.chosen())
      }
      onClose={onClose}
    >
      {props.children}
      <SendTo to={to} anyone>
        {props.leftOut}
      </SendTo>
    </SignSheet>
  );
}

const SOUGHT = daysField('Working days sought');

export function EventLetterSheet({
  eventId,
  step,
  ...sheet
}: SheetProps & { eventId: string; step: Step }) {
  const { project } = sheet;
  const letter = useRead(readEventLetter, siteOf(project), eventId, step).data;
  const [typed, setTyped] = useState<TypedNumber>();
  if (!letter) {
    return null;
  }
  const { draft, daysLost, daysNotEnclosed, photosLeftOut } = letter;
  const sought = typed === undefined ? daysLost || null : typed;
  const isClaim = step === 'claim';
  const finish = () => ({
    daysSought: checked<number>(SOUGHT.keySchema(), sought ?? undefined),
  });
  return (
    <LetterSheet
      {...sheet}
      draft={draft}
      finish={isClaim ? finish : undefined}
      leftOut={<LeftOut projectId={project.id} lines={letter.enclosedLines} />}
    >
      <Card>
        <Detail label="Event" value={draft.subject} />
        <Detail label="What happened" value={draft.text} />
        <Detail label="Work held up" value={draft.workHeldUp} />
        {isClaim && (
          <Detail
            label="Evidence"
            value={dotted(
              counted(draft.links?.length ?? 0, 'record'),
              counted(draft.photoIds?.length ?? 0, 'photo'),
              counted(letter.enclosedDays, 'signed day'),
            )}
          />
        )}
      </Card>
      {isClaim && daysNotEnclosed.length > 0 && (
        <Notice
          tone="hold"
          text={`No signed diary goes with it for ${daysNotEnclosed.map(date => formatDay(date, 'D MMM')).join(', ')}. Sign a day first, and let its photos upload, to enclose it.`}
        />
      )}
      {photosLeftOut > 0 && (
        <Notice
          tone="hold"
          text={`${counted(photosLeftOut, 'photo')} still on another device would be left out.`}
        />
      )}
      {isClaim && (
        <NumberField
          label={SOUGHT.is.label}
          hint={
            daysLost === null
              ? undefined
              : `The linked delays come to ${workingDaysText(daysLost)}.`
          }
          value={sought}
          onChange={setTyped}
        />
      )}
    </LetterSheet>
  );
}

export function ConfirmationSheet({
  instructionId,
  ...sheet
}: SheetProps & { instructionId: string }) {
  const site = siteOf(sheet.project);
  const letter = useRead(readConfirmation, site, instructionId).data;
  return letter ? (
    <LetterSheet {...sheet} draft={letter.draft} someoneElse={letter.giver}>
      <Card>
        <Detail label="Given by word" value={letter.draft.text} />
      </Card>
    </LetterSheet>
  ) : null;
}

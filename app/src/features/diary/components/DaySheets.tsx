import {
  counted,
  dotted,
  formatDay,
  hoursText,
  peopleText,
  signsOfWork,
  type SiteDay,
} from '@site-records/domain';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { SignSheet } from '../../../components/media/SignSheet';
import { Notice } from '../../../components/Notice';
import { WithdrawSheet } from '../../../components/records/WithdrawSheet';
import type { SiteDayView } from '../hooks/useSiteDay';
import { AddSheet } from './AddSheet';
import { DateSheet } from './DateSheet';
import { DelaysSheet } from './DelaysSheet';
import { CopySheet, CrewSheet, PlantSheet } from './ResourceSheets';
import { ShareSheet } from './ShareSheet';
import { NoteSheet, WeatherSheet, WorkforceSheet } from './WritingSheets';

function whatIsSigned(day: SiteDay): string {
  const { written, workforce, delayMinutes, entries, signoffs, addenda } = day;
  if (signoffs.length > 0) {
    return `${counted(addenda.length, 'change')} since the day was last signed`;
  }
  return dotted(
    written?.status === 'no_work' && 'No work on site',
    counted(entries.length, 'entry', 'entries'),
    day.facts.find(({ kind }) => kind === 'weather')?.detail ??
      'no weather entered',
    workforce.total !== null && peopleText(workforce.total),
    delayMinutes > 0 && `${hoursText(delayMinutes)} delay`,
  );
}

/** Whichever sheet is open over the day. */
export function DaySheets({ view }: { view: SiteDayView }) {
  const { sheet, day, project } = view;
  const onClose = () => view.setSheet(null);
  if (sheet?.is === 'date') {
    return <DateSheet view={view} onClose={onClose} />;
  }
  if (!sheet || !day) {
    return null;
  }
  const props = { day, onClose };
  const isEdited = ({ id }: { id: string }) =>
    'key' in sheet && sheet.key === `${sheet.is}/${id}`;

  switch (sheet.is) {
    case 'add':
      return <AddSheet view={view} onClose={onClose} />;
    case 'weather':
      return <WeatherSheet {...props} />;
    case 'workforce':
      return (
        <WorkforceSheet
          {...props}
          onRegister={() => {
            onClose();
            view.openRegister();
          }}
        />
      );
    case 'note':
      return <NoteSheet {...props} />;
    case 'withdrawNote':
      return (
        <WithdrawSheet
          what="this note"
          onWithdraw={reason => view.withdrawNote(sheet.id, reason)}
          onClose={onClose}
        />
      );
    case 'crew':
      return <CrewSheet {...props} crew={day.written?.crews.find(isEdited)} />;
    case 'plant':
      return <PlantSheet {...props} item={day.written?.plant.find(isEdited)} />;
    case 'copy':
      return <CopySheet {...props} />;
    case 'delays':
      return <DelaysSheet view={view} {...props} />;
    case 'noWork':
      return (
        <ConfirmSheet
          title="No work on site?"
          consequence={`This day already shows ${signsOfWork(day)}. All of it stays in the diary.`}
          confirmLabel="Mark as no work"
          onConfirm={() => view.mark('no_work')}
          onClose={onClose}
        />
      );
    case 'share':
      return <ShareSheet {...props} today={view.today} />;
    case 'sign': {
      const { shown } = sheet;
      const verb = shown.signoffs.length > 0 ? 'Sign addendum to' : 'Sign off';
      return (
        <SignSheet
          title={`${verb} ${formatDay(shown.date, 'ddd D MMMM')}`}
          consequence="This freezes the day as you see it. Anything later shows as a dated addendum."
          timeZone={project.timeZone}
          onSign={signature => view.sign(shown, signature)}
          onClose={onClose}
        >
          <Notice text={whatIsSigned(shown)} />
        </SignSheet>
      );
    }
  }
}

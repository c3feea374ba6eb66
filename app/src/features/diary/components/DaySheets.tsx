import { signsOfWork } from '@site-records/domain';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { WithdrawSheet } from '../../../components/records/WithdrawSheet';
import type { SiteDayView } from '../hooks/useSiteDay';
import { AddSheet } from './AddSheet';
import { DateSheet } from './DateSheet';
import { DelaysSheet } from './DelaysSheet';
import { FixSheet } from './FixSheet';
import { CopySheet, RowSheet } from './ResourceSheets';
import { ShareSheet } from './ShareSheet';
import { SignDaySheet } from './SignDaySheet';
import { NoteSheet, WeatherSheet, WorkforceSheet } from './WritingSheets';

/** Whichever sheet is open over the day. */
export function DaySheets({ view }: { view: SiteDayView }) {
  const { sheet, day } = view;
  const onClose = () => view.setSheet(null);
  if (sheet?.is === 'date') {
    return <DateSheet view={view} onClose={onClose} />;
  }
  if (!sheet || !day) {
    return null;
  }
  const props = { day, onClose };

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
          onLabour={() => {
            onClose();
            view.openLabour();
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
    case 'plant':
    case 'work':
      return <RowSheet {...props} is={sheet.is} id={sheet.id} />;
    case 'fix':
      return (
        <FixSheet
          day={day}
          project={view.project}
          fix={sheet.fix}
          onClose={view.startSigning}
        />
      );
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
    case 'sign':
      return (
        <SignDaySheet
          view={view}
          shown={sheet.shown}
          hints={sheet.hints}
          onClose={onClose}
        />
      );
  }
}

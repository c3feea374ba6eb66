import {
  asBag,
  delayType,
  instructionName,
  siteInstructionType,
  type Correctable,
  type Delay,
  type SiteInstruction,
} from '@site-records/domain';
import type { ComponentType } from 'react';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { WithRecord } from '../../../components/records/WithRecord';
import { useParams } from '../../../navigation/useGo';
import { ConfirmInWriting, EventsOfDelay } from '../../claims';
import { InternalRecordField } from '../../sending';
import { LogForm } from '../components/LogForm';
import { forLoggable } from '../components/screenMakers';
import { shownOf, useCorrection, type LoggedProps } from '../hooks/useLogged';

const forLogged = (Shown: ComponentType<LoggedProps>) =>
  forLoggable(function Found({ loggable }) {
    return (
      <WithRecord
        type={loggable.type}
        id={useParams<'LoggedOnSite'>().recordId}
      >
        {record => <Shown loggable={loggable} record={record} />}
      </WithRecord>
    );
  });

export const LoggedScreen = forLogged(function Logged(props) {
  const { loggable, record } = props;
  const { type } = loggable;
  const logged: Correctable = record;
  const instruction =
    type.table === siteInstructionType.table && (logged as SiteInstruction);
  return (
    <RecordScreen
      type={type}
      record={record}
      title={instruction ? instructionName(instruction) : loggable.name}
      shown={shownOf(props).filter(name => asBag(record)[name] !== false)}
      edit={['CorrectLogged', { table: type.table, recordId: record.id }]}
    >
      <InternalRecordField table={type.table} record={record} />
      {instruction && <ConfirmInWriting instruction={instruction} />}
      {type.table === delayType.table && (
        <EventsOfDelay delay={logged as Delay} />
      )}
    </RecordScreen>
  );
});

export const CorrectScreen = forLogged(function Correct(props) {
  return (
    <LogForm
      title={`Edit ${props.loggable.name.toLowerCase()}`}
      correcting
      submitLabel="Save changes"
      projectId={props.record.projectId}
      {...useCorrection(props)}
    />
  );
});

import type { ComponentType } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Pill } from '../../../components/Pill';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { WithRecord } from '../../../components/records/WithRecord';
import { useParams } from '../../../navigation/useGo';
import { LogForm } from '../components/LogForm';
import { forLoggable } from '../components/screenMakers';
import { useCorrection, useLogged, type LoggedProps } from '../hooks/useLogged';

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
  const logged = useLogged(props);
  return (
    <RecordScreen
      type={type}
      record={record}
      title={loggable.name}
      shown={logged.shown}
      pills={record.withdrawn && <Pill tone="hold" label="Withdrawn" />}
      edit={['CorrectLogged', { table: type.table, recordId: record.id }]}
    >
      {record.withdrawn ? (
        <Button label="Put back in the diary" onPress={logged.restore} />
      ) : (
        <Button
          kind="danger"
          label="Withdraw"
          onPress={() => logged.setConfirming(true)}
        />
      )}
      {logged.confirming && (
        <ConfirmSheet
          title="Withdraw this entry?"
          consequence="It leaves the diary and stays in the archive. A day that is already signed keeps it, with an addendum."
          confirmLabel="Withdraw entry"
          onConfirm={logged.withdraw}
          onClose={() => logged.setConfirming(false)}
        />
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

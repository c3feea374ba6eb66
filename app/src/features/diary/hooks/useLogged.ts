import type { Correctable } from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useEditForm } from '../../../hooks/useRecordForm';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import type { Loggable } from './loggables';

export interface LoggedProps {
  loggable: Loggable;
  record: Seen<Correctable>;
}

const namesOf = ({ loggable, record }: LoggedProps) =>
  Object.keys(loggable.blank(record.createdAt)) as (keyof Correctable)[];

export function useLogged(props: LoggedProps) {
  const { writer } = useDevice();
  const [confirming, setConfirming] = useState(false);
  const setWithdrawn = (withdrawn: boolean) =>
    writer.update(props.loggable.type, props.record, { withdrawn });
  return {
    shown: [...namesOf(props), 'changedAt', 'changedBy'] as const,
    confirming,
    setConfirming,
    withdraw: () => setWithdrawn(true),
    restore: useAction(() => setWithdrawn(false)).run,
  };
}

export function useCorrection(props: LoggedProps) {
  const { type } = props.loggable;
  const names = namesOf(props).filter(
    name => type.fields[name]?.is.setBy === 'anyone',
  );
  return { names, form: useEditForm(type, props.record, names, useGo().back) };
}

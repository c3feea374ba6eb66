import type { Correctable } from '@site-records/domain';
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

export const shownOf = (props: LoggedProps) =>
  [...namesOf(props), 'changedAt', 'changedBy'] as const;

export function useCorrection(props: LoggedProps) {
  const { type } = props.loggable;
  const names = namesOf(props).filter(name => {
    const { setBy, many, required } = type.fields[name]?.is ?? {};
    // A set of photos is corrected by withdrawing one, or logging another set.
    return setBy === 'anyone' && !(many && required);
  });
  return { names, form: useEditForm(type, props.record, names, useGo().back) };
}

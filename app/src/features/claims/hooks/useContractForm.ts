import {
  checkDaysOff,
  contractId,
  contractType,
  type Contract,
  type DaysOff,
} from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';

type Terms = Omit<
  Contract,
  'id' | 'companyId' | 'createdBy' | 'createdAt' | 'projectId'
>;

/** A usual week, to save typing. Nothing is counted by it until it is saved. */
const BLANK: Terms = {
  workDays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'],
  startsAt: '07:00',
  endsAt: '15:00',
  daysOff: [],
  noticeDays: null,
  noticeIn: null,
  claimDays: null,
  claimIn: null,
};

const NAMES = Object.keys(BLANK) as (keyof Terms)[];

const NO_DAYS = { first: null, last: null };

export function useContractForm(
  projectId: string,
  contract: Seen<Contract> | null,
) {
  const { writer } = useDevice();
  const { back } = useGo();
  const id = contractId(projectId);
  const [adding, setAdding] =
    useState<Record<keyof DaysOff, string | null>>(NO_DAYS);
  const withAdded = (daysOff: DaysOff[]) => {
    const first = adding.first ?? adding.last;
    if (!first) {
      return daysOff;
    }
    const added = { first, last: adding.last ?? first };
    checkDaysOff(added);
    return [
      ...daysOff.filter(one => one.first !== first || one.last !== added.last),
      added,
    ].sort((a, b) => a.first.localeCompare(b.first));
  };
  const form = useChangesForm(`contract ${projectId}`, {
    fields: contractType.fields,
    seen: Object.fromEntries(
      NAMES.map(name => [name, (contract ?? BLANK)[name]]),
    ) as Terms,
    seq: contract?.seq ?? 0,
    async onSave({ values, changed, seq }) {
      // Dates that were chosen, but not yet added, are meant.
      const daysOff = withAdded(values.daysOff);
      await writer.update(
        contractType,
        { id, seq },
        {
          projectId,
          ...(contract ? changed : values),
          ...(daysOff !== values.daysOff && { daysOff }),
        },
      );
      back();
    },
  });
  const { workDays, daysOff } = form.values;
  const addDaysOff = useAction(async () => {
    form.set('daysOff', withAdded(daysOff));
    setAdding(NO_DAYS);
  });
  return {
    form,
    back,
    adding,
    setAdding,
    addDaysOff: addDaysOff.run,
    removeDaysOff: (gone: DaysOff) =>
      form.set(
        'daysOff',
        daysOff.filter(one => one !== gone),
      ),
    setWorkDay: (day: string, works: boolean) =>
      form.set(
        'workDays',
        works ? [...workDays, day] : workDays.filter(one => one !== day),
      ),
  };
}

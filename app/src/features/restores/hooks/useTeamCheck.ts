import {
  memberType,
  restorationType,
  restoreCodeFields,
  siteDateTime,
  unconfirmedRestore,
} from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useRead } from '../../../hooks/useRead';
import { useMay } from '../../../hooks/useRecords';
import { useServerContact } from '../../../hooks/useSyncStatus';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';

async function readTeamCheck(records: LocalRecords) {
  const restore = await unconfirmedRestore(records);
  const members = restore ? await records.list(memberType) : [];
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return (
    restore && {
      id: restore.id,
      backupTime: siteDateTime(restore.backupAt, timeZone),
      members: members.filter(member => member.status !== 'removed'),
    }
  );
}

/** While a restored server waits for the team to be confirmed, an admin is at the `code` step, and then at `team`. */
export function useTeamCheck() {
  const { api, sync, writer } = useDevice();
  const go = useGo();
  const check = useRead(readTeamCheck).data;
  const [shown, setShown] = useState(false);
  const confirm = useAction((id: string) =>
    writer.update(restorationType, { id, seq: 0 }, { status: 'confirmed' }),
  );
  const codeForm = useFieldsForm({
    fields: restoreCodeFields,
    initial: { code: '' },
    async onSubmit(typed) {
      await api.post<{ accepted: true }>('/restore/code', typed, 'accepted');
      // Any removals that this device made since the backup are resent before the team is shown.
      await sync.syncRecordsNow();
    },
  });
  const step =
    useServerContact() === 'teamUnconfirmed' ? 'code' : check && 'team';
  return {
    step: useMay('edit', memberType) && step,
    check,
    codeForm,
    shown,
    setShown,
    confirm,
    changeTeam() {
      setShown(false);
      go.to('Team');
    },
  };
}

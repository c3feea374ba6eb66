import {
  memberType,
  restorationType,
  siteDateTime,
  unconfirmedRestore,
} from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useRole } from '../../../hooks/useRecords';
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

/** `check` is set for an admin while a restored server waits for the team to be confirmed. */
export function useTeamCheck() {
  const { writer } = useDevice();
  const go = useGo();
  const check = useRead(readTeamCheck).data;
  const [shown, setShown] = useState(false);
  const confirm = useAction((id: string) =>
    writer.update(restorationType, { id, seq: 0 }, { status: 'confirmed' }),
  );
  return {
    check: useRole() === 'admin' && check,
    shown,
    setShown,
    confirm,
    changeTeam() {
      setShown(false);
      go.to('Team');
    },
  };
}

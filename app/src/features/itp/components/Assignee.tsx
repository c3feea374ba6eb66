import { itpType, type Itp } from '@site-records/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { IconButton } from '../../../components/Button';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { tellError } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useMemberNames } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import type { Routes } from '../../../navigation/routes';
import { useSubcontractors } from '../hooks/useAssignItps';

/** Who checks one ITP. A company with no subcontractors is not asked. */
export function AssigneeField({ itp }: { itp: Seen<Itp> }) {
  const { writer } = useDevice();
  const offered = useSubcontractors();
  const nameOf = useMemberNames();
  const id = itp.assigneeMemberId;
  const gone = id && !offered.some(([one]) => one === id);
  return (offered[0] || id) && !itp.correction && !itp.withdrawn ? (
    <ChoiceField<string | null>
      label="Subcontractor"
      value={id}
      choices={[
        [null, 'Nobody'],
        ...offered,
        ...(gone ? [[id, nameOf(id)] as const] : []),
      ]}
      onChange={assigneeMemberId =>
        writer.update(itpType, itp, { assigneeMemberId }).catch(tellError)
      }
    />
  ) : null;
}

/** Leads to assigning many. */
export function AssignButton(scope: Routes['AssignItps']) {
  const go = useGo();
  return useSubcontractors()[0] ? (
    <IconButton
      icon={UserPlus}
      label="Assign ITPs"
      onPress={() => go.to('AssignItps', scope)}
    />
  ) : null;
}

import { dotted } from '@site-records/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckField } from '../../../components/fields/CheckField';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { TextField } from '../../../components/fields/TextField';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Words } from '../../../components/Words';
import { useMemberNames } from '../../../hooks/useRecords';
import { useAssignItps } from '../hooks/useAssignItps';

export function AssignItpsScreen() {
  const view = useAssignItps();
  const { read, assign } = view;
  const nameOf = useMemberNames();
  return (
    <ListScreen
      title="Assign ITPs"
      subtitle="They check each stage, and you verify it"
      onBack={view.back}
      read={read}
      rows={read.data}
      keyOf={line => line.itpId}
      renderRow={({ itpId, location, name, assigneeMemberId }) => (
        <Card className="px-4 pb-3">
          <CheckField
            label={location}
            spoken={dotted(location, name)}
            value={view.ticked.has(itpId)}
            onChange={on => view.tick([itpId], on)}
          />
          <Words kind="small" ink="quiet" className="-mt-2 pl-8">
            {dotted(name, nameOf(assigneeMemberId))}
          </Words>
        </Card>
      )}
      empty={
        <NothingYet
          icon={ClipboardCheck}
          title="No open ITPs match"
          advice="Change the search, or start the ITPs first."
        />
      }
      bar={
        <Button
          kind={view.ready ? 'main' : 'blocked'}
          label={view.label}
          busy={assign.busy}
          onPress={assign.run}
        />
      }
    >
      <ChoiceField<string | null> label="Subcontractor" {...view.assignee} />
      <TextField
        unlabelled
        label="Search open ITPs"
        placeholder="Search by lot, name or reference"
        autoCorrect={false}
        {...view.search}
      />
      {!!read.data?.[1] && <CheckField {...view.all} />}
    </ListScreen>
  );
}

import { dotted, memberName, ROLES } from '@site-records/domain';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useTeamCheck } from '../hooks/useTeamCheck';

/** After a restore, asks an admin whether everyone in the backup still belongs. */
export function TeamCheck() {
  const { check, shown, setShown, confirm, changeTeam } = useTeamCheck();
  if (!check) {
    return null;
  }
  return (
    <>
      <Notice
        tone="hold"
        icon={DatabaseBackup}
        text="The server was restored. Check the team so that others can sync."
        onPress={() => setShown(true)}
      />
      {shown && (
        <Sheet
          title="Is this still your team?"
          onClose={() => setShown(false)}
          bar={
            <>
              <Button
                label="Confirm team"
                busy={confirm.busy}
                onPress={() => confirm.run(check.id)}
              />
              <Button kind="plain" label="Change team" onPress={changeTeam} />
            </>
          }
        >
          <Words>
            {`The server went back to its backup of ${check.backupTime}. Anyone removed since then may be back, so remove them again before you confirm.`}
          </Words>
          {check.members.map(member => (
            <View key={member.id}>
              <Words kind="strong">{memberName(member)}</Words>
              <Words kind="small" ink="quiet">
                {dotted(ROLES[member.role], member.email)}
              </Words>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

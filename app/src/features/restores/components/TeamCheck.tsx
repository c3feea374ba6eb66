import { dotted, memberName, ROLES } from '@site-records/domain';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { SubmitBar } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useTeamCheck } from '../hooks/useTeamCheck';

/** After a restore, asks an admin whether everyone in the backup still belongs. */
export function TeamCheck() {
  const { step, check, codeForm, shown, setShown, confirm, changeTeam } =
    useTeamCheck();
  if (!step) {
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
      {shown && step === 'code' && (
        <Sheet
          title="Enter the restore code"
          onClose={() => setShown(false)}
          bar={<SubmitBar form={codeForm} label="Continue" />}
        >
          <FormField
            form={codeForm}
            name="code"
            hint="Twelve digits. Ask the person who restored the server."
            input={{
              autoFocus: true,
              inputMode: 'numeric',
              onSubmitEditing: codeForm.submit,
            }}
          />
        </Sheet>
      )}
      {shown && step === 'team' && check && (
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
            {`The server went back to its backup of ${check.backupTime}. Anyone removed or limited since then may have their old access, so change that again before you confirm.`}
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

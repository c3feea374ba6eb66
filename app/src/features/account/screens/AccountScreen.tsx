import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { SyncBanner } from '../../../components/SyncBanner';
import { LOOK_CHOICES, type LookChoice } from '../../../hooks/useLook';
import { Invitations } from '../components/Invitations';
import { useAccount } from '../hooks/useAccount';

export function AccountScreen() {
  const view = useAccount();
  return (
    <Screen title="Account" subtitle={view.company}>
      <SyncBanner />
      <Invitations />
      <RowCard icon={CircleUser} title={view.name} detail={view.email}>
        <Pill label={view.role} />
      </RowCard>
      {view.links.map(({ title, icon, open }) => (
        <RowCard key={title} icon={icon} title={title} onPress={open} />
      ))}
      <ChoiceField
        label="Theme"
        choices={Object.entries(LOOK_CHOICES) as [LookChoice, string][]}
        value={view.look.choice}
        onChange={view.look.choose}
      />
      {view.unsentWarning && <Notice text={view.unsentWarning} />}
      <Button
        kind="plain"
        icon={LogOut}
        label="Sign out"
        busy={view.signOut.busy}
        onPress={view.signOut.run}
      />
      {!!view.signOut.warning && (
        <ConfirmSheet
          title="Sign out?"
          consequence={view.signOut.warning}
          confirmLabel="Sign out anyway"
          onConfirm={view.signOut.confirm}
          onClose={view.signOut.cancel}
        />
      )}
    </Screen>
  );
}

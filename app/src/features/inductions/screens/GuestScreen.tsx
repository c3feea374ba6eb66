import { NO_INDUCTION, type Project } from '@site-records/domain';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Waiting } from '../../../components/Waiting';
import { useNewsWaits } from '../../../hooks/messageHosts';
import type { GuestLock, GuestStage } from '../application/guestLock';
import { GuestForm } from '../components/GuestForm';
import { HandBackButton } from '../components/HandBackButton';
import { IssuedPass } from '../components/IssuedPass';
import { PassEntry } from '../components/PassEntry';
import { PassSheet } from '../components/PassSheet';
import { useGuestTurn } from '../hooks/useGuestForm';
import { useGuestLock } from '../hooks/useGuestLock';
import { usePassReader } from '../hooks/usePass';
import { useSite } from '../hooks/useSite';

function AlreadyInducted(props: {
  project: Project;
  onRenew(passId: string): void;
}) {
  const reader = usePassReader(props.project);
  const [open, setOpen] = useState(false);
  return open ? (
    <Card>
      <PassEntry reader={reader} />
      {reader.shown && <PassSheet {...reader.shown} onRenew={props.onRenew} />}
    </Card>
  ) : (
    <Button
      kind="plain"
      label="Already inducted? Use your pass"
      onPress={() => setOpen(true)}
    />
  );
}

function GuestScreen({ lock }: { lock: GuestLock }) {
  useNewsWaits();
  const site = useSite(lock.projectId);
  const { renewing, renew, issuedId, issued, next } = useGuestTurn(lock);
  const { project, induction } = site.data ?? {};
  if (project && issuedId) {
    return (
      <Screen
        title="Induction pass"
        subtitle={project.name}
        actions={<HandBackButton />}
        bar={<Button label="Done" onPress={next} />}
      >
        <IssuedPass project={project} passId={issuedId} />
      </Screen>
    );
  }
  if (!project || !induction || renewing.isPending) {
    return (
      <Screen title="Site induction" actions={<HandBackButton />}>
        {induction === null ? (
          <Notice tone="hold" text={NO_INDUCTION} />
        ) : (
          <Waiting read={site} />
        )}
      </Screen>
    );
  }
  const held = renewing.data ?? undefined;
  return (
    <GuestForm
      key={held?.id}
      onIssued={issued}
      {...{ project, induction, held }}
    >
      {held ? (
        <Button
          kind="plain"
          label={`Not ${held.personName}?`}
          onPress={() => renew(null)}
        />
      ) : (
        <AlreadyInducted project={project} onRenew={renew} />
      )}
    </GuestForm>
  );
}

const HIDDEN = { display: 'none' } as const;
const SHOWN = { flex: 1 };

/** Shows the guest screen in place of the whole app, so that no link, gesture or restart leads past it. */
export function UnlessGuest({
  StageScreen,
  children,
}: {
  StageScreen: ComponentType<GuestStage>;
  children: ReactNode;
}) {
  const lock = useGuestLock();
  if (lock === undefined) {
    return null;
  }
  if (lock && !lock.stage) {
    return <GuestScreen lock={lock} />;
  }
  return (
    <>
      {/* Only hidden while a stage is countersigned, so that the member comes back to it. */}
      <View style={lock ? HIDDEN : SHOWN}>{children}</View>
      {lock?.stage && <StageScreen {...lock.stage} />}
    </>
  );
}

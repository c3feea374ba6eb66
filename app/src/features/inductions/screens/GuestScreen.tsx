import { NO_INDUCTION, type Project } from '@site-records/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Waiting } from '../../../components/Waiting';
import { useNewsWaits } from '../../../hooks/messageHosts';
import type { GuestLock } from '../application/guestLock';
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

/** Shows the guest screen in place of the whole app, so that no link, gesture or restart leads past it. */
export function UnlessGuest({ children }: { children: ReactNode }) {
  const lock = useGuestLock();
  if (lock === undefined) {
    return null;
  }
  return lock ? <GuestScreen lock={lock} /> : children;
}

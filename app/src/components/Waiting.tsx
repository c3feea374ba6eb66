import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator } from 'react-native';
import { useLook } from '../hooks/useLook';
import { Button } from './Button';
import { NothingYet } from './NothingYet';
import { Screen } from './Screen';

/** The part of a query's result that says why there is nothing to show. */
export interface Loading {
  data?: unknown;
  error: Error | null;
  refetch(): unknown;
}

/** Stands in for what a read has not given: a spinner, its error, or that the record is not here. */
export function Waiting({ read }: { read?: Loading }) {
  const { colours } = useLook();
  if (read?.error) {
    return (
      <NothingYet
        icon={CircleAlert}
        title="This could not be opened"
        advice={read.error.message}
      >
        <Button kind="plain" label="Try again" onPress={read.refetch} />
      </NothingYet>
    );
  }
  return read?.data === null ? (
    <NothingYet
      icon={CircleAlert}
      title="Not on this device"
      advice="It will appear once it has synced, if you have access to it."
    />
  ) : (
    <ActivityIndicator
      aria-label="Loading"
      color={colours.quiet}
      className="py-10"
    />
  );
}

export function WaitingScreen({
  read,
  title,
  onBack,
}: {
  read: Loading;
  title: string;
  onBack?(): void;
}) {
  return (
    <Screen title={title} onBack={onBack}>
      <Waiting read={read} />
    </Screen>
  );
}

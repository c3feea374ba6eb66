import { counted } from '@site-records/domain';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { ValuesInWords } from '../../../components/ValuesInWords';
import { Words } from '../../../components/Words';
import type { QueueEntry } from '../application/readQueue';
import { useQueueEntry } from '../hooks/useQueueEntry';

const LOSSES = {
  change: 'Only this device has this work. Discarding it cannot be undone.',
  file: 'Only this device has this file, and its record will be left without it. Discarding it cannot be undone.',
};

interface Props {
  entry: QueueEntry;
  onClose(): void;
}

/** What an unsent change says, and why it is unsent. One that needs attention can be retried or discarded. */
export function QueueEntrySheet({ entry, onClose }: Props) {
  const { content, retry, discard, discarding, setDiscarding } = useQueueEntry(
    entry.id,
    onClose,
  );
  const bar = discarding ? (
    <>
      <Notice tone="fail" text={LOSSES[entry.kind]} />
      <Button
        kind="danger"
        label="Discard for good"
        busy={discard.busy}
        onPress={discard.run}
      />
      <Button kind="plain" label="Keep" onPress={() => setDiscarding(false)} />
    </>
  ) : (
    <>
      <Button label="Try again" busy={retry.busy} onPress={retry.run} />
      <Button
        kind="danger"
        label="Discard"
        onPress={() => setDiscarding(true)}
      />
    </>
  );
  return (
    <Sheet
      title={entry.title}
      onClose={onClose}
      bar={entry.needsAttention && bar}
    >
      {!!entry.lastError && (
        <Notice
          tone={entry.needsAttention ? 'fail' : 'quiet'}
          text={entry.lastError}
        />
      )}
      {content && <ValuesInWords {...content} />}
      <Words kind="small" ink="quiet">
        {entry.attempts > 0
          ? `Tried ${counted(entry.attempts, 'time')}`
          : 'Not tried yet'}
      </Words>
    </Sheet>
  );
}

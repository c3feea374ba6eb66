import Bell from 'lucide-react-native/icons/bell';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useAction } from '../../../hooks/useAction';
import type { RequestInHand } from '../application/requests';
import type { Asking } from '../hooks/useGiveNotice';
import { useCancelRequest, useRequest } from '../hooks/useRequest';
import { NoticeSheet } from './NoticeSheet';

const ANSWER_TONES = {
  release: 'quiet',
  conditions: 'hold',
  refuse: 'fail',
} as const;

function CancelSheet({
  inHand,
  onClose,
}: {
  inHand: RequestInHand;
  onClose(): void;
}) {
  const { lots, one, all } = useCancelRequest(inHand);
  const cancel = useAction((which: typeof one) => which().then(onClose));
  const { name, email } = inHand.request;
  return (
    <Sheet
      title="Cancel this request?"
      onClose={onClose}
      bar={
        <>
          <Button
            kind="danger"
            label={lots > 1 ? 'Cancel for this lot' : 'Cancel request'}
            onPress={() => cancel.run(one)}
          />
          {lots > 1 && (
            <Button
              kind="danger"
              label={`Cancel all ${lots} lots`}
              onPress={() => cancel.run(all)}
            />
          )}
        </>
      }
    >
      <Words>
        {`The link stops working once this device syncs${email ? `, and ${name} is told` : ''}. Any answers are kept.`}
      </Words>
    </Sheet>
  );
}

/** What was asked, how it went, and each answer. With `onReplace`, it can be acted on. */
export function RequestState({
  inHand,
  onReplace,
}: {
  inHand: RequestInHand;
  onReplace?(): void;
}) {
  const { standing, awaited, lines, pills, trouble, answers, remind, share } =
    useRequest(inHand);
  const [cancelling, setCancelling] = useState(false);
  const { party } = inHand.request;
  return (
    <View className="gap-2">
      <View>
        {lines.map(line => (
          <Words key={line} kind="small" ink="quiet">
            {line}
          </Words>
        ))}
      </View>
      {pills.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {pills.map(pill => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
      )}
      {answers.map(({ id, decision, text }) => (
        <Notice key={id} tone={ANSWER_TONES[decision]} text={text} />
      ))}
      {!!trouble && <Notice tone="hold" text={trouble} />}
      {onReplace && remind && (
        <Button
          kind="plain"
          icon={Bell}
          label={standing === 'waiting' ? 'Remind' : 'Ask again'}
          busy={remind.busy}
          onPress={remind.run}
        />
      )}
      {onReplace && share && (
        <Button
          kind="plain"
          icon={Share2}
          label="Share link"
          busy={share.busy}
          onPress={share.run}
        />
      )}
      {onReplace && standing !== 'released' && (
        <View className="-my-1 flex-row flex-wrap justify-around">
          <Button
            kind="link"
            label={awaited ? 'Change notice' : 'New notice'}
            spoken={`${party}: ${awaited ? 'change' : 'new'} notice`}
            onPress={onReplace}
          />
          {awaited && (
            <Button
              kind="link"
              label="Cancel request"
              spoken={`${party}: cancel request`}
              onPress={() => setCancelling(true)}
            />
          )}
        </View>
      )}
      {cancelling && (
        <CancelSheet inHand={inHand} onClose={() => setCancelling(false)} />
      )}
    </View>
  );
}

interface Props extends Omit<Asking, 'replaces'> {
  /** Those made to this party about this, oldest first. */
  requests: readonly RequestInHand[];
  /** Of the button that asks. */
  label: string;
  templateId?: string;
}

/** Asking one outside party, and following it up. A cancelled request stays in view if it was answered. */
export function RequestPanel({ requests, label, ...asking }: Props) {
  const [open, setOpen] = useState<{ replaces?: Asking['replaces'] }>();
  const live = requests.filter(({ request }) => !request.cancelled);
  const shown = requests.filter(
    one => live.includes(one) || one.request.answers[0],
  );
  const replacing = ({ request }: RequestInHand) =>
    request.cancelled ? undefined : () => setOpen({ replaces: request });
  return (
    <>
      {shown.map(one => (
        <RequestState
          key={one.request.id}
          inHand={one}
          onReplace={replacing(one)}
        />
      ))}
      {live.length === 0 && (
        <Button
          kind="plain"
          icon={Send}
          label={label}
          spoken={asking.party ? `${asking.party}: ${label}` : label}
          onPress={() => setOpen({})}
        />
      )}
      {open && (
        <NoticeSheet
          {...asking}
          {...open}
          title={asking.party ? `Notice to ${asking.party}` : label}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

import { recipientType, type Address } from '@site-records/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Minus from 'lucide-react-native/icons/minus';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useRecordList } from '../../../hooks/useRecords';
import {
  dispatching,
  type Sendable,
} from '../../../infrastructure/records/sending';
import { useGo } from '../../../navigation/useGo';
import { readDispatches } from '../application/dispatches';
import { useAddressees } from '../hooks/useAddressees';
import { SendTo } from './SendTo';

const ICONS = {
  pass: Check,
  hold: Clock,
  fail: CircleAlert,
  quiet: Minus,
  primary: Send,
};

interface Props {
  what: Sendable;
  timeZone: string;
  /** Under the recipients, when it is about to be sent. */
  children?: ReactNode;
}

interface SheetProps extends Props {
  someoneElse?: Address;
  /** The addresses that have it, or that it is on its way to. */
  reached: readonly string[];
  onClose(): void;
}

function SendSheet(props: SheetProps) {
  const { what, children, someoneElse, reached, onClose } = props;
  const { writer } = useDevice();
  const to = useAddressees(
    what.projectId,
    someoneElse,
    ({ email }) => !reached.includes(email),
  );
  const send = useAction(async () => {
    if (!to.any) {
      throw new Error('Choose who it goes to.');
    }
    await writer.commit(dispatching(what, to.chosen()));
    onClose();
  });
  return (
    <Sheet
      title={
        'signoffId' in what ? 'Send the client’s copy' : 'Send this letter'
      }
      onClose={onClose}
      bar={
        <Button icon={Send} label="Send" busy={send.busy} onPress={send.run} />
      }
    >
      <SendTo to={to} anyone>
        {children}
      </SendTo>
    </Sheet>
  );
}

/** To whom something signed went, when, and any refusal, with a way to send it again. */
export function SentTo(props: Props) {
  const { what, timeZone } = props;
  const go = useGo();
  const [sending, setSending] = useState(false);
  const aboutId = 'signoffId' in what ? what.signoffId : what.letterId;
  const { rows = [], pdfs = [] } =
    useRead(readDispatches, aboutId, timeZone).data ?? {};
  const recipients =
    useRecordList(recipientType, { projectId: what.projectId }).data ?? [];
  const offered = recipients.length > 0 || 'letterId' in what;
  // What went to none of the recipients, such as a confirmation, is not offered to them unasked.
  const theirs = rows.some(row =>
    recipients.some(one => one.email === row.email),
  );
  const last = rows.at(-1);
  const someoneElse = theirs
    ? undefined
    : last && { name: last.name, email: last.email };
  return !offered && rows.length === 0 ? null : (
    <Card testID="sent to">
      {rows.map(({ id, name, email, tone, words }) => (
        <View key={id} className="flex-row items-center gap-3">
          <IconTile of={ICONS[tone]} tone={tone} />
          <View className="flex-1">
            <Words kind="strong">{name}</Words>
            <Words kind="caption" ink="quiet">
              {email}
            </Words>
            <Words kind="caption" ink={`${tone}-ink`}>
              {words}
            </Words>
          </View>
        </View>
      ))}
      {rows.length === 0 && <Words ink="quiet">Not sent to anyone.</Words>}
      {pdfs
        .filter(({ recordId }) => recordId !== aboutId)
        .map(({ pdfId: fileId, title }) => (
          <Button
            key={fileId}
            kind="plain"
            icon={FileText}
            label={pdfs.length === 1 ? 'Open the client’s copy' : title}
            onPress={() => go.to('Pdf', { fileId, title })}
          />
        ))}
      <Button
        kind="plain"
        icon={Send}
        label={rows.length > 0 ? 'Send again' : 'Send'}
        onPress={() => setSending(true)}
      />
      {sending && (
        <SendSheet
          {...props}
          someoneElse={someoneElse}
          reached={rows
            .filter(row => row.tone !== 'fail')
            .map(row => row.email)}
          onClose={() => setSending(false)}
        />
      )}
    </Card>
  );
}

import { dotted, siteDateTime, type SignOff } from '@site-records/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useFileFacts } from '../../hooks/useFile';
import { useGo } from '../../navigation/useGo';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Notice } from '../Notice';
import { Words } from '../Words';

function Fact({
  label,
  value,
  mono,
}: {
  label: string;
  value: string;
  mono?: boolean;
}) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <Words kind="caption" ink="quiet">
        {label}
      </Words>
      <Words kind={mono ? 'mono' : 'caption'} selectable>
        {value}
      </Words>
    </View>
  );
}

interface Props {
  signed: SignOff & { id: string };
  /** Names the PDF. */
  title: string;
  timeZone: string;
}

/** Who signed a locked record and when, with its PDF or what that is waiting for. */
export function SealCard({ signed, title, timeZone }: Props) {
  const { signerName, signedAt, receivedAt, pdfId } = signed;
  const { files } = useDevice();
  const go = useGo();
  const hash = useFileFacts(pdfId)?.sha256;
  const share = useAction((fileId: string) => files.share(fileId, title));
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile of={pdfId ? ShieldCheck : Lock} tone="pass" />
        <View className="flex-1">
          <Words kind="strong">
            {pdfId ? 'Signed and sealed' : 'Signed and locked'}
          </Words>
          <Words kind="small" ink="quiet">
            {dotted(signerName, signedAt && siteDateTime(signedAt, timeZone))}
          </Words>
        </View>
      </View>
      {!!receivedAt && (
        <View className="gap-1 rounded-xl bg-muted p-3">
          <Fact
            label="Received by server"
            value={siteDateTime(receivedAt, timeZone)}
          />
          {!!hash && (
            <Fact
              mono
              label="PDF SHA-256"
              value={`${hash.slice(0, 8)} … ${hash.slice(-4)}`}
            />
          )}
        </View>
      )}
      {pdfId ? (
        <View className="flex-row gap-2">
          <Button
            icon={FileText}
            label="Open PDF"
            onPress={() => go.to('Pdf', { fileId: pdfId, title })}
            className="flex-1"
          />
          <Button
            kind="plain"
            icon={Share}
            label="Share"
            busy={share.busy}
            onPress={() => share.run(pdfId)}
            className="flex-1"
          />
        </View>
      ) : (
        <Notice
          tone="hold"
          text={
            receivedAt
              ? 'PDF pending. It is made once the signature and photos have uploaded.'
              : 'PDF pending. It is made once this device has synced.'
          }
        />
      )}
    </Card>
  );
}

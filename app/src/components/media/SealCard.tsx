import {
  dotted,
  sealedFilesText,
  siteDateTime,
  type Countersignature,
  type FileKind,
} from '@site-records/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useSealing, type Signed } from '../../hooks/useSealing';
import { useGo } from '../../navigation/useGo';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Notice } from '../Notice';
import { Words } from '../Words';
import { MissingFilesSheet } from './MissingFilesSheet';
import { SealFacts } from './SealFacts';

interface Props {
  signed: Signed & { countersignatures?: Countersignature[] };
  /** Names the PDF. */
  title: string;
  timeZone: string;
}

function lostNoun(files: readonly { kind: FileKind }[]): string {
  const allAre = (kind: FileKind) => files.every(file => file.kind === kind);
  if (allAre('signature')) {
    return 'Signature';
  }
  return allAre('photo') ? 'Photos' : 'Files';
}

/** Who signed a locked record and when, with its PDF or what that is waiting for. */
export function SealCard({ signed, title, timeZone }: Props) {
  const { signerName, signedAt, receivedAt, pdfId } = signed;
  const { files } = useDevice();
  const go = useGo();
  const { seal, otherAccount, waiting, declarable, declareMissing } =
    useSealing(signed);
  const [declaring, setDeclaring] = useState(false);
  const share = useAction((fileId: string) => files.share(fileId, title));
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile of={pdfId ? ShieldCheck : Lock} tone="pass" />
        <View className="flex-1">
          <Words kind="strong">
            {pdfId ? 'Signed and sealed' : 'Signed and locked'}
          </Words>
          <Words kind="caption" ink="quiet">
            {dotted(signerName, signedAt && siteDateTime(signedAt, timeZone))}
          </Words>
          {!!otherAccount && (
            <Words kind="caption" ink="quiet">
              {`From the account of ${otherAccount}`}
            </Words>
          )}
          {signed.countersignatures?.map(({ id, party, name, company }) => (
            <Words key={id} kind="caption" ink="quiet">
              {`${party}: ${name}, ${company}`}
            </Words>
          ))}
        </View>
      </View>
      {!!receivedAt && (
        <SealFacts receivedAt={receivedAt} seal={seal} timeZone={timeZone} />
      )}
      {seal?.reissued && (
        <Notice text="This PDF was reissued after the server was restored from a backup. A copy from before is still valid." />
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
        <Notice tone="hold" text={`PDF pending. ${waiting}`} />
      )}
      {declarable.length > 0 && (
        <Button
          kind="link"
          label={`${lostNoun(declarable)} gone for good?`}
          onPress={() => setDeclaring(true)}
        />
      )}
      {declaring && declarable.length > 0 && (
        <MissingFilesSheet
          what={sealedFilesText(declarable)}
          onDeclare={declareMissing}
          onClose={() => setDeclaring(false)}
        />
      )}
    </Card>
  );
}

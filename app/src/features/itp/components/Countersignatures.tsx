import {
  dotted,
  siteDateTime,
  type Countersignature,
} from '@site-records/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPen from 'lucide-react-native/icons/user-pen';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { PdfRow } from '../../../components/media/PdfRow';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { Notice } from '../../../components/Notice';
import { WithdrawPartButton } from '../../../components/records/WithdrawPartButton';
import { Words } from '../../../components/Words';
import { useFileFacts } from '../../../hooks/useFile';
import type { OpenStageView } from '../hooks/useOpenStage';

function Certificate({ id, name }: { id: string; name: string }) {
  return useFileFacts(id)?.kind === 'photo' ? (
    <PhotoStrip ids={[id]} />
  ) : (
    <PdfRow id={id} title={`Certificate from ${name}`} />
  );
}

export function CountersignatureCard({
  given,
  timeZone,
}: {
  given: Countersignature;
  timeZone: string;
}) {
  const { party, name, company, role, registration, signedAt, certificateId } =
    given;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile of={BadgeCheck} tone="pass" />
        <View className="flex-1">
          <Words kind="strong">{`${party}: ${name}`}</Words>
          <Words kind="small" ink="quiet">
            {dotted(company, role !== party && role, registration)}
          </Words>
          <Words kind="small" ink="quiet">
            {`${certificateId ? 'Certificate attached' : 'Countersigned'} ${siteDateTime(signedAt, timeZone)}`}
          </Words>
        </View>
        <WithdrawPartButton
          id={given.id}
          what={`${name}'s ${certificateId ? 'certificate' : 'signature'}`}
        />
      </View>
      {!!certificateId && <Certificate id={certificateId} name={name} />}
    </Card>
  );
}

/** An open stage's outside parties: those who have signed, and those who must. */
export function Countersignatures({
  open,
  timeZone,
}: {
  open: OpenStageView;
  timeZone: string;
}) {
  const clearedNames = [...new Set(open.cleared.map(one => one.name))];
  return (
    <>
      {clearedNames.length > 0 && (
        <Notice
          tone="hold"
          text={`The results changed after ${clearedNames.join(' and ')} countersigned, so that no longer counts.`}
        />
      )}
      {open.countersignatures.map(given => (
        <CountersignatureCard
          key={given.id}
          given={given}
          timeZone={timeZone}
        />
      ))}
      {open.awaited.map(party => (
        <Card
          key={party}
          flagged={open.showAwaited}
          testID={`countersigner ${party}`}
        >
          <Words kind="strong">{`${party} must countersign`}</Words>
          {open.showAwaited && (
            <Words role="alert" kind="label" ink="hold">
              Needs their signature or certificate
            </Words>
          )}
          <Button
            kind="plain"
            icon={UserPen}
            label="Sign on this phone"
            spoken={`${party}: sign on this phone`}
            onPress={() => open.countersign(party)}
          />
          <Button
            kind="plain"
            icon={FileUp}
            label="Attach their certificate"
            spoken={`${party}: attach their certificate`}
            onPress={() => open.attachCertificate(party)}
          />
        </Card>
      ))}
    </>
  );
}

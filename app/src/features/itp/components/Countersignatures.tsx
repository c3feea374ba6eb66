import {
  dotted,
  siteDateTime,
  type Countersignature,
} from '@site-records/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { PdfRow } from '../../../components/media/PdfRow';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { WithdrawPartButton } from '../../../components/records/WithdrawPartButton';
import { useFileFacts } from '../../../hooks/useFile';
import { SignOffRow } from './SignOffRow';

function Certificate({ id, name }: { id: string; name: string }) {
  return useFileFacts(id)?.kind === 'photo' ? (
    <PhotoStrip ids={[id]} />
  ) : (
    <PdfRow id={id} title={`Certificate from ${name}`} />
  );
}

function howGiven({ link, certificateId }: Countersignature) {
  if (link) {
    return `Signed by a ${link.mailedTo ? 'mailed' : 'shared'} link`;
  }
  return certificateId ? 'Certificate attached' : 'Countersigned';
}

export function CountersignatureRow({
  given,
  timeZone,
}: {
  given: Countersignature;
  timeZone: string;
}) {
  const { party, name, company, role, registration, signedAt, certificateId } =
    given;
  return (
    <SignOffRow
      icon={BadgeCheck}
      tone="pass"
      title={`${party}: ${name}`}
      lines={[
        dotted(
          company !== party && company,
          role !== party && role,
          registration,
        ),
        `${howGiven(given)} ${siteDateTime(signedAt, timeZone)}`,
      ]}
      action={
        <WithdrawPartButton
          id={given.id}
          what={`${name}'s ${certificateId ? 'certificate' : 'signature'}`}
        />
      }
    >
      {!!certificateId && <Certificate id={certificateId} name={name} />}
    </SignOffRow>
  );
}

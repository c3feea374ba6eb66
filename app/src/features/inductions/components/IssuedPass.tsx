import {
  PASS_ADVICE,
  shownPassCode,
  standingWords,
  type Project,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Card } from '../../../components/Card';
import { QrCode } from '../../../components/media/QrCode';
import { Notice } from '../../../components/Notice';
import { Words } from '../../../components/Words';
import { useStanding } from '../hooks/usePass';

export function IssuedPass(props: { project: Project; passId: string }) {
  const standing = useStanding(props.passId);
  if (!standing) {
    return null;
  }
  const { personName, company } = standing.pass;
  const signedIn = standing.openVisits.length > 0;
  const code = shownPassCode(standing.pass.code);
  return (
    <>
      <Notice
        tone={signedIn ? 'pass' : 'quiet'}
        icon={signedIn ? CircleCheck : undefined}
        text={standingWords(standing, props.project)}
      />
      <Card className="items-center gap-1 p-4">
        <Words kind="heading">{personName}</Words>
        {!!company && <Words ink="quiet">{company}</Words>}
        <QrCode text={code} label="Pass QR code" />
        <Words kind="code">{code}</Words>
        <Words kind="small" ink="quiet" className="text-center">
          {PASS_ADVICE}
        </Words>
      </Card>
    </>
  );
}

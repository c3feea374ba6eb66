import { dotted, type Revision } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { Notice } from '../../../components/Notice';
import type { DrawingInHand } from '../application/drawings';

interface Props {
  drawing: DrawingInHand;
  shown: Revision;
  /** Null while the server is in touch. */
  lastChecked: string | null;
}

function warningOf({
  drawing,
  shown,
}: Props): ComponentProps<typeof Notice> | undefined {
  const { current, arriving, rivals } = drawing;
  if (rivals.length > 0) {
    const labels = rivals.map(({ rev }) => `rev ${rev}`).join(' and ');
    const choice = `An admin must choose between ${labels}, under Revisions.`;
    return rivals.includes(shown)
      ? { tone: 'hold', text: `This is rev ${shown.rev}. ${choice}` }
      : {
          tone: 'fail',
          text: `Superseded. Do not build from rev ${shown.rev}. ${choice}`,
        };
  }
  if (shown !== current) {
    return {
      tone: 'fail',
      text: `Superseded. Do not build from rev ${shown.rev}: the latest is rev ${(arriving ?? current).rev}.`,
    };
  }
  if (arriving) {
    return {
      tone: 'hold',
      text: `Rev ${shown.rev} is being replaced. Rev ${arriving.rev} has not finished uploading.`,
    };
  }
}

/** Says whether the revision on show can be built from. */
export function RevisionBanner(props: Props) {
  const { drawing, shown, lastChecked } = props;
  const warning = warningOf(props);
  return (
    <>
      {warning && <Notice icon={TriangleAlert} {...warning} />}
      {lastChecked && shown === drawing.current && (
        <Notice
          tone="hold"
          icon={CloudOff}
          text={dotted(`Rev ${shown.rev}`, `last checked: ${lastChecked}`)}
        />
      )}
      {!warning && !lastChecked && (
        <Notice
          tone="pass"
          icon={CircleCheck}
          text={`Rev ${shown.rev} is current`}
        />
      )}
    </>
  );
}

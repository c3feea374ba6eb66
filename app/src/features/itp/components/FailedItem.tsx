import type { Defect, UnseenFail } from '@site-records/domain';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { Notice } from '../../../components/Notice';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { useGo } from '../../../navigation/useGo';
import { DefectStatusPill } from '../../defects';

interface Props {
  number: string;
  unseen: UnseenFail | null | undefined;
  cleared?: boolean;
  defects: readonly Defect[];
  /** Absent where no new defect is called for. */
  onRaise: (() => void) | false;
  /** Under the defects. */
  children?: ReactNode;
}

/** Under a failed item of a stage or a walk: its defects with their live status, and the offer to raise one. */
export function FailedItem(props: Props) {
  const { number, unseen, cleared, defects, onRaise, children } = props;
  const go = useGo();
  return (
    <>
      {unseen && (
        <>
          <Notice
            tone={cleared ? 'quiet' : 'fail'}
            icon={TriangleAlert}
            text="Marked Fail on another device. The signer did not see that."
          />
          {!!unseen.note && <Words kind="small">{unseen.note}</Words>}
          <PhotoStrip ids={unseen.photoIds} />
        </>
      )}
      {defects.map(({ id: defectId, title, status }) => (
        <Tappable
          key={defectId}
          role="button"
          onPress={() => go.to('Defect', { defectId })}
          className="min-h-12 flex-row items-center gap-2 rounded-xl border border-border px-3 py-2 active:opacity-70"
        >
          <Icon of={Flag} size={16} />
          <Words kind="small" numberOfLines={2} className="flex-1">
            {`Defect: ${title}`}
          </Words>
          <DefectStatusPill status={status} />
        </Tappable>
      ))}
      {children}
      {onRaise && (
        <Button
          kind="danger"
          icon={Flag}
          label="Raise defect"
          spoken={`Raise defect on ${number}`}
          onPress={onRaise}
        />
      )}
    </>
  );
}

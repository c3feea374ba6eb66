import type { Itp } from '@site-records/domain';
import Share from 'lucide-react-native/icons/share';
import { Button } from '../../../components/Button';
import { useAction } from '../../../hooks/useAction';
import { useMakeReport } from '../hooks/useMakeReport';

export function LotRecordButton({
  itp,
}: {
  itp: Pick<Itp, 'id' | 'projectId'>;
}) {
  const make = useMakeReport(itp.projectId);
  const share = useAction(() => make('lot-record', { itpId: itp.id }));
  return (
    <Button
      kind="plain"
      icon={Share}
      label="Share lot record"
      busy={share.busy}
      onPress={share.run}
    />
  );
}

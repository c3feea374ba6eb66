import Share from 'lucide-react-native/icons/share';
import { Button } from '../../../components/Button';
import { useShareItp } from '../hooks/useShareItp';

export function ShareItpButton({ itpId }: { itpId: string }) {
  const share = useShareItp(itpId);
  return (
    <Button
      kind="plain"
      icon={Share}
      label="Share ITP"
      busy={share.busy}
      onPress={share.run}
    />
  );
}

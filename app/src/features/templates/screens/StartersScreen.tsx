import { dotted, STARTER_CAUTION } from '@site-records/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { RowCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useStarters } from '../hooks/useStarters';

export function StartersScreen() {
  const { starters, open, back } = useStarters();
  return (
    <Screen title="Starter templates" onBack={back}>
      <Notice tone="hold" icon={TriangleAlert} text={STARTER_CAUTION} />
      {starters.map(({ key, name, stages }) => (
        <RowCard
          key={key}
          title={name}
          detail={dotted(...stages.map(stage => stage.title))}
          onPress={() => open(key)}
        />
      ))}
    </Screen>
  );
}

import { todayDetail } from '@site-records/domain';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { SectionLabel } from '../../../components/SectionLabel';
import type { TodayRow } from '../hooks/useToday';

export function TodayRowView({ row }: { row: TodayRow }) {
  if (row.is === 'heading') {
    return (
      <View className="pt-2">
        <SectionLabel text={row.text} count={row.count} />
      </View>
    );
  }
  if (row.is === 'more') {
    return <Button kind="link" label={row.text} onPress={row.show} />;
  }
  const { line, look, open } = row;
  const { flag, late, due, waitingOn } = line;
  const when = (due ?? waitingOn) && line.when;
  return (
    <RowCard
      icon={look.icon}
      tone={late ? 'fail' : look.tone}
      title={line.title}
      detail={todayDetail(line)}
      onPress={open}
    >
      {!!(flag || when) && (
        <>
          {!!flag && <Pill label={flag} tone="primary" />}
          {!!when && (
            <Pill label={when} icon={Clock} tone={late ? 'fail' : 'quiet'} />
          )}
        </>
      )}
    </RowCard>
  );
}

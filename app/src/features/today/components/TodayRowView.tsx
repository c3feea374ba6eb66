import { todayDetail } from '@site-records/domain';
import { useContext } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { SectionLabel } from '../../../components/SectionLabel';
import { Tappable } from '../../../components/Tappable';
import { TINT } from '../../../components/tones';
import { Words } from '../../../components/Words';
import type { TodayRow } from '../hooks/useToday';

function Line({
  line,
  look,
  open,
}: Omit<Extract<TodayRow, { is: 'line' }>, 'is' | 'key'>) {
  const row = useContext(ListRow);
  const { flag, late, due, waitingOn } = line;
  const when = (due ?? waitingOn) && line.when;
  return (
    <Tappable
      role="button"
      onPress={() => {
        row?.tapped();
        open();
      }}
      className={`flex-row items-center gap-3 px-4 py-3 active:opacity-70 ${row?.open ? TINT.primary : ''}`}
    >
      <IconTile of={look.icon} tone={late ? 'fail' : look.tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink">
          <Words kind="strong" numberOfLines={2}>
            {line.title}
          </Words>
          <Words kind="small" ink="quiet" numberOfLines={2}>
            {todayDetail(line)}
          </Words>
        </View>
        {!!(flag || when) && (
          <View className="shrink flex-row flex-wrap gap-2">
            {!!flag && <Pill label={flag} tone="primary" />}
            {!!when && <Pill label={when} tone={late ? 'fail' : 'quiet'} />}
          </View>
        )}
      </View>
    </Tappable>
  );
}

interface Props {
  row: TodayRow;
  /** The rows of a section share one card. */
  first: boolean;
  last: boolean;
}

export function TodayRowView({ row, first, last }: Props) {
  if (row.is === 'heading') {
    return (
      <View className="pb-2 pt-1">
        <SectionLabel text={row.text} count={row.count} />
      </View>
    );
  }
  return (
    <View
      className={`overflow-hidden border-x border-t border-border bg-card ${first ? 'rounded-t-2xl' : ''} ${last ? 'mb-4 rounded-b-2xl border-b' : ''}`}
    >
      {row.is === 'line' ? (
        <Line line={row.line} look={row.look} open={row.open} />
      ) : (
        <Button kind="link" label={row.text} onPress={row.show} />
      )}
    </View>
  );
}

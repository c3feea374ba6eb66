import { dotted, itpTitle } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { useItpList } from '../hooks/useItpList';

export function ItpListScreen() {
  const { itps, projectName, start, open, back } = useItpList();
  return (
    <ListScreen
      title="ITPs"
      subtitle={projectName}
      onBack={back}
      read={itps}
      rows={itps.data}
      keyOf={row => row.itp.id}
      renderRow={({ itp, nextIndex }) => {
        const next = itp.stages[nextIndex];
        return (
          <RowCard
            icon={next ? ClipboardCheck : CircleCheck}
            tone={next ? 'primary' : 'pass'}
            title={itpTitle(itp)}
            detail={
              next
                ? dotted(
                    `Stage ${nextIndex + 1} of ${itp.stages.length}`,
                    next.holdPoint && 'hold point',
                  )
                : 'Complete'
            }
            onPress={() => open(itp.id)}
          />
        );
      }}
      empty={
        <NothingYet
          icon={ClipboardCheck}
          title="No ITPs yet"
          advice="Start one from a template, for a lot or a location."
        />
      }
      bar={<Button icon={Plus} label="Start ITP" onPress={start} />}
    />
  );
}

import { dotted } from '@site-records/domain';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { Pill } from '../../../components/Pill';
import { useVersionList } from '../hooks/useVersions';

export function VersionsScreen() {
  const { read, savedBy, open, back } = useVersionList();
  return (
    <ListScreen
      title="Versions"
      subtitle={read.data?.[0]?.name}
      onBack={back}
      read={read}
      rows={read.data}
      keyOf={kept => String(kept.version)}
      renderRow={(kept, index) => (
        <RowCard
          title={dotted(
            `Version ${kept.version}`,
            kept.revision && `revision ${kept.revision}`,
          )}
          detail={savedBy(kept)}
          onPress={() => open(kept.version)}
        >
          {index === 0 && <Pill tone="primary" label="Current" />}
        </RowCard>
      )}
    />
  );
}

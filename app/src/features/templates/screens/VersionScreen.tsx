import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListScreen } from '../../../components/ListScreen';
import { SectionLabel } from '../../../components/SectionLabel';
import { WaitingScreen } from '../../../components/Waiting';
import { Words } from '../../../components/Words';
import { PlanSummary } from '../components/PlanSummary';
import { ReadOnlyRow } from '../components/ReadOnlyRow';
import { useVersion } from '../hooks/useVersions';

const CHANGES_SHOWN = 50;

export function VersionScreen() {
  const { read, outline, savedBy, asking, setAsking, restore, back } =
    useVersion();
  if (!read.data) {
    return <WaitingScreen title="Version" read={read} onBack={back} />;
  }
  const { kept, changes, current } = read.data;
  return (
    <ListScreen
      title={`Version ${kept.version}`}
      subtitle={kept.name}
      onBack={back}
      {...outline.list}
      renderRow={row => <ReadOnlyRow row={row} onToggle={outline.toggle} />}
      bar={
        kept.version < current.version && (
          <Button
            label="Restore this version"
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      <Words kind="small" ink="quiet">{`Saved ${savedBy(kept)}`}</Words>
      {changes.length > 0 && (
        <>
          <SectionLabel text="Changes" count={changes.length} />
          <Card className="gap-2 p-4">
            {changes.slice(0, CHANGES_SHOWN).map((change, at) => (
              <Words key={at} kind="small" numberOfLines={4}>
                {change}
              </Words>
            ))}
            {changes.length > CHANGES_SHOWN && (
              <Words
                kind="small"
                ink="quiet"
              >{`And ${changes.length - CHANGES_SHOWN} more`}</Words>
            )}
          </Card>
        </>
      )}
      <PlanSummary plan={kept} />
      <SectionLabel text="Stages" count={kept.stages.length} />
      {asking && (
        <ConfirmSheet
          title={`Restore version ${kept.version}?`}
          consequence={`Its wording is saved again as version ${current.version + 1}. Every other version is kept.`}
          confirmLabel="Restore"
          onConfirm={restore}
          onClose={() => setAsking(false)}
        />
      )}
    </ListScreen>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useConflictPill } from '../../../components/MarkConflict';
import { Words } from '../../../components/Words';
import { OverdueDefectsPill } from '../../defects';
import type { ProjectCounts } from '../application/readProjects';

function Count({ label, value }: { label: string; value: number }) {
  return (
    <View testID={label} className="flex-1 rounded-xl bg-muted px-3 py-2.5">
      <Words kind="heading">{value}</Words>
      <Words kind="caption" ink="quiet">
        {label}
      </Words>
    </View>
  );
}

export function ProjectCountsCard({
  project,
  openDefects,
  openItps,
  showsItps,
  onPress,
}: ProjectCounts & { showsItps: boolean; onPress(): void }) {
  const conflictPill = useConflictPill(project.id);
  return (
    <Card onPress={onPress}>
      <View>
        <View className="flex-row items-center gap-2">
          <Words kind="heading" numberOfLines={2} className="flex-1">
            {project.name}
          </Words>
          {conflictPill}
          <OverdueDefectsPill projectId={project.id} />
        </View>
        {!!project.siteAddress && (
          <View className="flex-row items-center gap-1">
            <Icon of={MapPin} ink="quiet" size={14} />
            <Words
              kind="small"
              ink="quiet"
              numberOfLines={1}
              className="flex-1"
            >
              {project.siteAddress}
            </Words>
          </View>
        )}
      </View>
      <View className="flex-row gap-2">
        <Count label="Open defects" value={openDefects} />
        {showsItps && <Count label="Open ITPs" value={openItps} />}
      </View>
    </Card>
  );
}

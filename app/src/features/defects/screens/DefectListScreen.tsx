import { defectType, formatDay } from '@site-records/domain';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { SearchField } from '../../../components/fields/SearchField';
import { StoredImage } from '../../../components/media/StoredImage';
import { Pill } from '../../../components/Pill';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { SyncBanner } from '../../../components/SyncBanner';
import { useParams } from '../../../navigation/useGo';
import { DefectPills } from '../components/DefectPills';
import { useDefectList } from '../hooks/useDefectList';

const NONE_MATCH = {
  title: 'No defects match',
  advice: 'Change the search or the filters to see others.',
};
const NONE_OPEN = {
  title: 'No open defects',
  advice:
    'Photograph what needs fixing, assign it, and track it here until it is closed.',
};
const NONE_ASSIGNED = {
  title: 'Nothing to fix',
  advice: 'Defects appear here when they are assigned to you.',
};

function DefectList({ projectId }: { projectId?: string }) {
  const {
    read,
    rows,
    staff,
    filtered,
    search,
    statusFilter,
    assigneeFilter,
    detailOf,
  } = useDefectList(projectId);
  const none = staff ? NONE_OPEN : NONE_ASSIGNED;
  return (
    <RecordListScreen
      type={defectType}
      title={staff ? 'Defects' : 'My defects'}
      root={!projectId}
      {...{ projectId, read, rows }}
      renderRow={(defect, open) => (
        <RowCard
          title={defect.title}
          detail={detailOf(defect)}
          picture={
            defect.photoIds[0] && (
              <StoredImage
                id={defect.photoIds[0]}
                label="Photo"
                className="h-14 w-14 self-start rounded-xl bg-muted"
              />
            )
          }
          onPress={open}
        >
          <DefectPills defect={defect} />
          {defect.dueDate && defect.status !== 'closed' && (
            <Pill label={`Due ${formatDay(defect.dueDate)}`} />
          )}
        </RowCard>
      )}
      empty={{ icon: Wrench, ...(filtered ? NONE_MATCH : none) }}
      add={
        staff &&
        !!projectId && { label: 'New defect', to: ['NewDefect', { projectId }] }
      }
    >
      {!projectId && <SyncBanner />}
      <SearchField placeholder="Search titles and locations" {...search} />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <ChoiceField<string> label="Status" {...statusFilter} />
        </View>
        {staff && (
          <View className="flex-1">
            <ChoiceField label="Assignee" {...assigneeFilter} />
          </View>
        )}
      </View>
    </RecordListScreen>
  );
}

export function DefectListScreen() {
  return <DefectList projectId={useParams<'Defects'>().projectId} />;
}

/** Where a subcontractor starts: their defects on every project. */
export function MyDefectsScreen() {
  return <DefectList />;
}

import { dotted, inductionPassType } from '@site-records/domain';
import IdCard from 'lucide-react-native/icons/id-card';
import { RowCard } from '../../../components/Card';
import { SearchField } from '../../../components/fields/SearchField';
import { Pill } from '../../../components/Pill';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { usePasses } from '../hooks/usePasses';

const NONE_YET = {
  title: 'No passes yet',
  advice: 'Each worker gets one when they take the induction.',
};
const NONE_MATCH = {
  title: 'No pass found',
  advice: 'Try part of the name, or the company.',
};

export function PassListScreen() {
  const { projectId, read, rows, search } = usePasses();
  return (
    <RecordListScreen
      type={inductionPassType}
      title="Passes"
      {...{ projectId, read, rows }}
      renderRow={(pass, open) => (
        <RowCard
          title={pass.personName}
          detail={dotted(pass.company, pass.phone)}
          onPress={open}
        >
          {!pass.inducted && <Pill tone="hold" label="Must take it again" />}
        </RowCard>
      )}
      empty={{ icon: IdCard, ...(search.value ? NONE_MATCH : NONE_YET) }}
    >
      <SearchField placeholder="Name, company or phone" {...search} />
    </RecordListScreen>
  );
}

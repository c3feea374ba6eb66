import {
  DISPOSITIONS,
  dotted,
  itpSummaryId,
  itpSummaryType,
  ncrTitle,
  ncrType,
  type Ncr,
} from '@site-records/domain';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useState } from 'react';
import { RowCard } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { Pill } from '../../../components/Pill';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { useRecordPages } from '../../../hooks/usePages';
import { useRecord } from '../../../hooks/useRecords';
import { useParams } from '../../../navigation/useGo';
import { ncrLook } from '../components/resultLooks';

const STATUSES = {
  All: undefined,
  Open: ['open', 'approved'],
  Closed: ['closed'],
};

type Filter = keyof typeof STATUSES;

function NcrCard({ ncr, open }: { ncr: Ncr; open(): void }) {
  const line = useRecord(itpSummaryType, itpSummaryId(ncr.itpId)).data;
  return (
    <RowCard
      title={ncr.description}
      detail={dotted(ncrTitle(ncr), line?.location, line?.name)}
      onPress={open}
    >
      <Pill {...ncrLook(ncr)} />
      {ncr.disposition && <Pill label={DISPOSITIONS[ncr.disposition]} />}
    </RowCard>
  );
}

export function NcrListScreen() {
  const { projectId } = useParams<'Ncrs'>();
  const [filter, setFilter] = useState<Filter>('All');
  return (
    <RecordListScreen
      type={ncrType}
      title="NCRs"
      projectId={projectId}
      read={useRecordPages(ncrType, { projectId, statuses: STATUSES[filter] })}
      renderRow={(ncr, open) => <NcrCard ncr={ncr} open={open} />}
      empty={{
        icon: OctagonAlert,
        title: filter === 'All' ? 'No NCRs' : `No ${filter.toLowerCase()} NCRs`,
        advice:
          'Raise one from a failed item or result, or from an ITP’s details.',
      }}
    >
      <Chips<Filter>
        label="Status"
        value={filter}
        onChange={setFilter}
        choices={(['All', 'Open', 'Closed'] as const).map(one => [one, one])}
      />
    </RecordListScreen>
  );
}

import {
  projectType,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import {
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useRecord, useMay } from '../../hooks/useRecords';
import { useWithdrawn } from '../../hooks/useRecordState';
import type { Destination } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Button } from '../Button';
import { Chips } from '../Chips';
import { ListScreen } from '../ListScreen';
import { MarkConflict } from '../MarkConflict';
import { NothingYet } from '../NothingYet';
import { OnceFetched } from '../OnceFetched';
import type { ScreenProps } from '../Screen';
import type { Loading } from '../Waiting';
import { WithdrawnRow } from './WithdrawnRow';

interface Props<R extends SiteRecord> extends Pick<
  ScreenProps,
  'title' | 'actions'
> {
  type: RecordType;
  /** Its name is the subtitle. */
  projectId?: string;
  read: Loading & { data?: readonly R[] | null };
  /** The rows, where they are not the read's records. */
  rows?: readonly R[];
  /** Usually a RowCard. `open` goes to the screen that the record's feature `opens`. */
  renderRow(record: R, open: () => void): ReactElement;
  empty: ComponentProps<typeof NothingYet>;
  /** The main action; false for someone who may not add. */
  add?: { label: string; to: Destination } | false;
  /** For the first screen of a tab, which has no way back. */
  root?: boolean;
  /** Above the rows, such as filters. */
  children?: ReactNode;
}

/** For a subcontractor who follows a link, and must not take the list to be empty. */
const STAFF_ONLY = {
  icon: Lock,
  title: "Only for the builder's staff",
  advice: 'Ask the site manager for what you need from these records.',
};

/** A list of one type's records, with its empty state, its button to add one, and a filter for any that are withdrawn. */
export function RecordListScreen<R extends SiteRecord>(props: Props<R>) {
  const { type, projectId, rows, renderRow, empty, add, root, ...list } = props;
  const go = useGo();
  const hidden = !useMay('read', type);
  const nothing = <NothingYet {...(hidden ? STAFF_ONLY : empty)} />;
  const [asked, setAsked] = useState<'current' | 'withdrawn'>('current');
  const withdrawn = useWithdrawn(type, projectId);
  const filter = withdrawn.length > 0 ? asked : 'current';
  const open = (record: SiteRecord) => () => go.toRecord(type.table, record);
  return (
    <ListScreen<SiteRecord>
      {...list}
      subtitle={useRecord(projectType, projectId).data?.name}
      onBack={root ? undefined : go.back}
      rows={filter === 'withdrawn' ? withdrawn : (rows ?? list.read.data)}
      keyOf={record => record.id}
      renderRow={record => (
        <MarkConflict recordId={record.id}>
          {filter === 'withdrawn' ? (
            <WithdrawnRow type={type} record={record} onPress={open(record)} />
          ) : (
            renderRow(record as R, open(record))
          )}
        </MarkConflict>
      )}
      empty={
        root ? <OnceFetched what="records">{nothing}</OnceFetched> : nothing
      }
      bar={
        add &&
        !hidden && (
          <Button
            icon={Plus}
            label={add.label}
            onPress={() => go.to(...add.to)}
          />
        )
      }
    >
      {withdrawn.length > 0 ? (
        <>
          <Chips<typeof asked>
            label="Show"
            value={filter}
            onChange={setAsked}
            choices={[
              ['current', 'Current'],
              ['withdrawn', `Withdrawn ${withdrawn.length}`],
            ]}
          />
          {filter === 'current' && list.children}
        </>
      ) : (
        list.children
      )}
    </ListScreen>
  );
}

import { capitalised, recordTypeOf } from '@site-records/domain';
import { RowCard } from '../../../components/Card';
import { useRead } from '../../../hooks/useRead';
import { useGo } from '../../../navigation/useGo';
import { readShownOn } from '../application/gallery';

/** A way to each record that shows a photo. */
export function ShownOn({ id, onLeave }: { id: string; onLeave(): void }) {
  const go = useGo();
  return useRead(readShownOn, id).data?.map(({ table, record, title }) => (
    <RowCard
      key={record.id}
      title={title}
      detail={capitalised(recordTypeOf(table).noun)}
      onPress={
        go.opens(table)
          ? () => {
              onLeave();
              go.toRecord(table, record);
            }
          : undefined
      }
    />
  ));
}

import {
  formatDay,
  isBlank,
  recordTypeOf,
  siteDateTime,
  type Field,
  type FieldShape,
} from '@site-records/domain';
import { View } from 'react-native';
import { useRecord, useSiteZone } from '../../hooks/useRecords';
import type { Destination } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { RowCard } from '../Card';
import { Detail } from '../Detail';
import { StoredFiles } from '../media/StoredFiles';
import { Words } from '../Words';

function inWords(shape: FieldShape, value: unknown, timeZone?: string) {
  switch (shape.kind) {
    case 'flag':
      return value ? 'Yes' : 'No';
    case 'choice':
      return shape.choices[String(value)];
    case 'date':
      return formatDay(String(value));
    case 'instant':
      return timeZone && siteDateTime(String(value), timeZone);
    default:
      return String(value);
  }
}

interface LinkProps {
  label: string;
  table: string;
  id: string;
  /** In place of the record's usual screen. */
  to?: Destination;
}

/** A member is named, and any other record opens. One that this device does not hold is left out. */
export function LinkedRecord({ label, table, id, to }: LinkProps) {
  const go = useGo();
  const type = recordTypeOf(table);
  const record = useRecord(type, id).data;
  if (!record) {
    return null;
  }
  return table === 'member' ? (
    <Detail label={label} value={type.title(record)} />
  ) : (
    <RowCard
      title={type.title(record)}
      detail={label}
      onPress={() => (to ? go.to(...to) : go.toRecord(table, record))}
    />
  );
}

interface Props {
  field: Field;
  value: unknown;
  projectId: string;
  /** Said where there is no value. Without it, nothing shows. */
  blank?: string;
}

/** A value with its label, shown as its field's declaration calls for. */
export function FieldValue({ field, value, projectId, blank }: Props) {
  const { label, shape } = field.is;
  const timeZone = useSiteZone(projectId);
  if (isBlank(value)) {
    return <Detail label={label} value={blank} />;
  }
  if (shape.kind === 'ref') {
    return (
      <LinkedRecord label={label} table={shape.table} id={String(value)} />
    );
  }
  return shape.kind === 'file' ? (
    <View className="gap-1.5">
      <Words kind="tag" ink="quiet">
        {label}
      </Words>
      <StoredFiles
        label={label}
        ids={[value].flat().map(String)}
        kinds={shape.fileKinds}
      />
    </View>
  ) : (
    <Detail label={label} value={inWords(shape, value, timeZone)} />
  );
}

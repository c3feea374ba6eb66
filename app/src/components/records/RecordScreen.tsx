import {
  asBag,
  capitalised,
  projectType,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useByline } from '../../hooks/useByline';
import { useRecord } from '../../hooks/useRecords';
import type { Destination } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { ConflictNotice } from '../ConflictNotice';
import { Screen } from '../Screen';
import { Words } from '../Words';
import { FieldValue } from './FieldValue';

/** The header would cut a longer title short, so it is shown whole underneath. */
const HEADER_CHARACTERS = 28;

interface Props<R extends SiteRecord> {
  type: RecordType<R>;
  record: R;
  /** The type's own title for the record, unless given. */
  title?: string;
  pills?: ReactNode;
  /** Above the card: what must be known before reading it. */
  warning?: ReactNode;
  /** The fields to show, in order. Blank ones are left out. */
  shown: readonly (keyof R & string)[];
  /** In the card, after those fields. */
  details?: ReactNode;
  /** Where the pencil leads; false for someone who may not edit. */
  edit?: Destination | false;
  bar?: ReactNode;
  /** Under the card. */
  children?: ReactNode;
}

/** One record: its conflicts, its fields as they are declared, and who recorded it. */
export function RecordScreen<R extends SiteRecord & { projectId: string }>(
  props: Props<R>,
) {
  const { type, record, title, pills, shown, details, edit, bar, children } =
    props;
  const go = useGo();
  const project = useRecord(projectType, record.projectId).data;
  const recorded = useByline(record.projectId)(
    record.createdBy,
    record.createdAt,
  );
  const heading = title ?? type.title(record);
  const fitsHeader = heading.length <= HEADER_CHARACTERS;
  return (
    <Screen
      title={fitsHeader ? heading : capitalised(type.noun)}
      subtitle={project?.name}
      onBack={go.back}
      actions={
        edit && (
          <IconButton
            icon={Pencil}
            label="Edit"
            onPress={() => go.to(...edit)}
          />
        )
      }
      bar={bar}
    >
      {!fitsHeader && (
        <Words selectable role="heading" aria-level={2} kind="heading">
          {heading}
        </Words>
      )}
      {!!pills && (
        <View testID="standing" className="flex-row flex-wrap gap-2">
          {pills}
        </View>
      )}
      {props.warning}
      <ConflictNotice recordId={record.id} />
      <Card>
        {shown.map(name => {
          const field = type.fields[name];
          return (
            field && (
              <FieldValue
                key={name}
                field={field}
                value={asBag(record)[name]}
                projectId={record.projectId}
              />
            )
          );
        })}
        {details}
        <Words kind="caption" ink="quiet">{`By ${recorded}`}</Words>
      </Card>
      {children}
    </Screen>
  );
}

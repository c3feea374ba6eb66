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
import { useRecordState } from '../../hooks/useRecordState';
import type { Seen } from '../../infrastructure/records/localRecords';
import type { Destination } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { ConflictNotice } from '../ConflictNotice';
import { Screen } from '../Screen';
import { Words } from '../Words';
import { FieldValue } from './FieldValue';
import { RecordHistory, type HistoryRow } from './RecordHistory';
import { WithdrawButton, WithdrawnNotice } from './Withdrawal';
import { WithdrawableParts, WithdrawnParts } from './WithdrawnParts';

/** The header would cut a longer title short, so it is shown whole underneath. */
const HEADER_CHARACTERS = 28;

interface Props<R extends SiteRecord> {
  type: RecordType<R>;
  record: Seen<R>;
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
  /** Its status changes and notes, for its history. */
  steps?: readonly HistoryRow[];
  /** Under the card. */
  children?: ReactNode;
}

/** One record: its conflicts, its fields as they are declared, its history, and the ways to withdraw and reopen it. */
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
  const { closed, reopen } = useRecordState({ type, record });
  const { withdrawn } = record;
  const heading = title ?? type.title(record);
  const fitsHeader = heading.length <= HEADER_CHARACTERS;
  return (
    <Screen
      title={fitsHeader ? heading : capitalised(type.noun)}
      subtitle={project?.name}
      onBack={go.back}
      actions={
        !closed &&
        !withdrawn &&
        edit && (
          <IconButton
            icon={Pencil}
            label="Edit"
            onPress={() => go.to(...edit)}
          />
        )
      }
      pinned={withdrawn && <WithdrawnNotice type={type} record={record} />}
      bar={
        reopen ? (
          <Button
            kind="plain"
            label="Reopen"
            busy={reopen.busy}
            onPress={reopen.run}
          />
        ) : (
          !withdrawn && bar
        )
      }
    >
      {!fitsHeader && (
        <Words selectable role="heading" aria-level={2} kind="heading">
          {heading}
        </Words>
      )}
      {!withdrawn && !!pills && (
        <View testID="standing" className="flex-row flex-wrap gap-2">
          {pills}
        </View>
      )}
      {props.warning}
      <ConflictNotice recordId={record.id} />
      <WithdrawableParts type={type} record={record}>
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
        {!withdrawn && children}
        <RecordHistory type={type} record={record} steps={props.steps} />
      </WithdrawableParts>
      <WithdrawnParts type={type} record={record} />
      <WithdrawButton type={type} record={record} />
    </Screen>
  );
}

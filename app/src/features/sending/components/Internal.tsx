import {
  counted,
  dotted,
  internalMarkType,
  isInternal,
  isMarkable,
  markedBy,
  type DiaryLine,
} from '@site-records/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckField } from '../../../components/fields/CheckField';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useRecordList } from '../../../hooks/useRecords';
import { useHasRecipients, useInternal } from '../hooks/useInternal';

interface LinesProps {
  projectId: string;
  lines: readonly DiaryLine[];
  /** What was internal when they were signed, and so stays out. */
  frozen?: readonly string[];
}

function InternalChecks({ projectId, lines, frozen }: LinesProps) {
  const out = new Set(frozen);
  const { subjects, mark } = useInternal(projectId, lines);
  return (
    <View>
      <Words kind="strong" ink="hold-ink">
        Tick what the client must not see
      </Words>
      <Words kind="caption" ink="quiet">
        Sign-ins go only as counts, and an incident only as its type and time.
      </Words>
      {lines
        .filter(line => isMarkable(line) && !isInternal(line, out))
        .map(line => (
          <CheckField
            key={line.key}
            label={line.title}
            hint={dotted(isInternal(line, subjects) && 'Left out', line.detail)}
            spoken={`Internal: ${dotted(line.title, line.detail)}`}
            value={isInternal(line, subjects)}
            onChange={internal => mark(markedBy(line), internal)}
          />
        ))}
    </View>
  );
}

/** Says how much of what is being sent is internal, and opens in place to change that. */
export function LeftOut(props: LinesProps) {
  const { projectId, lines, frozen = [] } = props;
  const marked = useInternal(projectId, lines).subjects;
  const subjects = new Set([...marked, ...frozen]);
  const [open, setOpen] = useState(false);
  const markable = lines.filter(isMarkable);
  const { length } = markable.filter(line => isInternal(line, subjects));
  return markable.length === 0 ? null : (
    <>
      <View className="flex-row items-center gap-2">
        <Words kind="small" ink="quiet" className="flex-1">
          {length > 0
            ? `${counted(length, 'internal entry is', 'internal entries are')} left out of their copy.`
            : 'No entry is marked internal.'}
        </Words>
        <Button
          kind="link"
          label={open ? 'Done' : 'Choose'}
          spoken={open ? 'Done choosing' : 'Choose internal entries'}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && <InternalChecks {...props} />}
    </>
  );
}

/** A way to mark a day's entries before anyone comes to sign it. */
export function InternalEntriesButton(props: LinesProps) {
  const { projectId, lines } = props;
  const [open, setOpen] = useState(false);
  const sends = useHasRecipients(projectId);
  const { subjects } = useInternal(projectId, lines);
  const close = () => setOpen(false);
  return (
    <>
      {(sends || subjects.size > 0) && lines.some(isMarkable) && (
        <Button
          kind="link"
          label="Mark entries as internal"
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Sheet
          title="Internal entries"
          onClose={close}
          bar={<Button label="Done" onPress={close} />}
        >
          <InternalChecks {...props} />
        </Sheet>
      )}
    </>
  );
}

interface FieldProps {
  projectId: string;
  value: boolean;
  onChange(internal: boolean): void;
}

export function InternalField({ projectId, value, onChange }: FieldProps) {
  return useHasRecipients(projectId) || value ? (
    <CheckField
      label="Internal"
      hint="Left out of what the client gets"
      value={!!value}
      onChange={onChange}
    />
  ) : null;
}

/** For a report's form, once the project has anything internal. */
export function WithInternalField({ projectId, value, onChange }: FieldProps) {
  const marks = useRecordList(internalMarkType, { projectId }).data;
  return marks?.some(mark => mark.internal) ? (
    <CheckField
      label="Include internal entries"
      hint="For your own team only"
      value={!!value}
      onChange={onChange}
    />
  ) : null;
}

/** For a record's own screen. */
export function InternalRecordField({
  table,
  record: { id: recordId, projectId },
}: {
  table: string;
  record: { id: string; projectId: string };
}) {
  const marked = { table, recordId, part: '' };
  const { subjects, mark } = useInternal(projectId, [marked]);
  return (
    <InternalField
      projectId={projectId}
      value={subjects.has(recordId)}
      onChange={internal => mark(marked, internal)}
    />
  );
}

import {
  detailText,
  field,
  itpType,
  type FilledDetail,
  type Itp,
} from '@site-records/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/fields/FormField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { IconTile } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import type { Seen } from '../../../infrastructure/records/localRecords';

/** A form's value goes by a name with no dot in it. */
const nameOf = ({ id }: FilledDetail) => `detail ${id.replaceAll('.', ' ')}`;

function LotDetailsSheet({
  itp,
  onClose,
}: {
  itp: Seen<Itp>;
  onClose(): void;
}) {
  const { writer } = useDevice();
  const { id, details } = itp;
  const fields = useMemo(
    () =>
      Object.fromEntries(
        details.map(one => [
          nameOf(one),
          field.note(one.unit ? `${one.label} (${one.unit})` : one.label, {
            long: false,
          }),
        ]),
      ),
    [details],
  );
  const form = useChangesForm<Record<string, string>>(`lot details ${id}`, {
    fields,
    seen: Object.fromEntries(details.map(one => [nameOf(one), one.value])),
    seq: itp.seq,
    async onSave({ changed, seq }) {
      const filled = details.flatMap(one => {
        const value = changed[nameOf(one)];
        return value === undefined ? [] : [{ ...one, value }];
      });
      await writer.update(itpType, { id, seq }, { details: filled });
      onClose();
    },
  });
  return (
    <Sheet
      title="Lot details"
      onClose={onClose}
      bar={<SubmitBar form={form} label="Save details" />}
    >
      <DraftNotice form={form} />
      {Object.keys(fields).map(name => (
        <FormField key={name} form={form} name={name} />
      ))}
    </Sheet>
  );
}

interface Props {
  details: readonly FilledDetail[];
  /** The ITP to change them on. Absent where they are as signed. */
  editing?: Seen<Itp>;
}

/** What the plan asks to be filled in for each lot. It shows nothing where the plan asks for none. */
export function LotDetails({ details, editing }: Props) {
  const [open, setOpen] = useState(false);
  const blank = details.filter(one => !one.value).map(one => one.label);
  return details.length === 0 ? null : (
    <>
      <Card
        testID="lot details"
        onPress={editing && (() => setOpen(true))}
        className="flex-row items-center gap-3 p-4"
      >
        <IconTile of={ClipboardList} />
        <View className="flex-1 gap-0.5">
          <Words kind="strong">Lot details</Words>
          {details
            .filter(one => one.value)
            .map(one => (
              <Words key={one.id} kind="small" ink="quiet">
                {`${one.label}: ${detailText(one)}`}
              </Words>
            ))}
          {blank.length > 0 && (
            <Words kind="small" ink={editing ? 'primary-ink' : 'quiet'}>
              {`${editing ? 'Fill in' : 'Left blank'}: ${blank.join(', ')}`}
            </Words>
          )}
        </View>
      </Card>
      {open && editing && (
        <LotDetailsSheet itp={editing} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

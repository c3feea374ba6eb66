import {
  capitalised,
  cellOutside,
  cellText,
  columnHeading,
  counted,
  dotted,
  holdsNumbers,
  limitsText,
  rowNameOf,
  type TableColumn,
} from '@site-records/domain';
import { Fragment, useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { CheckField } from '../../../components/fields/CheckField';
import { bound, FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { TimeField } from '../../../components/fields/TimeField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useTableRow, type RowInHand } from '../hooks/useTableRow';

const hintOf = (column: TableColumn) =>
  dotted(
    holdsNumbers(column) &&
      limitsText(column) &&
      `Limit: ${limitsText(column)}`,
    !!column.laterDays &&
      `Comes after ${counted(column.laterDays, 'day')}. Leave it blank until then`,
  ) || undefined;

interface Props extends RowInHand {
  projectId: string;
  timeZone: string;
  /** The row's place in its table, from 1. */
  place: number;
}

/** Adds a row to a table item, or changes one. */
export function TableRowSheet(props: Props) {
  const { projectId, timeZone, table, place, onClose } = props;
  const { form, inputs, typedRow, remove } = useTableRow(props);
  const [removing, setRemoving] = useState(false);
  const noun = rowNameOf(table);
  const later = inputs.filter(
    ({ column }) => column.laterDays && column.kind !== 'minutes',
  );
  const unsampled = later.every(({ untested }) => form.values[untested]);
  if (removing && remove) {
    return (
      <ConfirmSheet
        title={`Remove ${noun} ${place}?`}
        consequence="It leaves the table and its totals."
        confirmLabel={`Remove ${noun}`}
        onConfirm={remove}
        onClose={() => setRemoving(false)}
      />
    );
  }

  function input({ column, name }: (typeof inputs)[number]) {
    const [label, hint] = [columnHeading(column), hintOf(column)];
    if (column.kind === 'minutes') {
      return (
        <Labelled label={label} hint={hint}>
          <Words>
            {cellText(typedRow, column) || 'Counted from the times'}
          </Words>
        </Labelled>
      );
    }
    return column.kind === 'time' ? (
      <TimeField
        {...{ label, hint, timeZone }}
        {...bound<string | null>(form, name)}
      />
    ) : (
      <FormField {...{ form, name, hint, projectId }} />
    );
  }

  return (
    <Sheet
      title={`${capitalised(noun)} ${place}`}
      onClose={onClose}
      bar={<SubmitBar form={form} label={`Save ${noun}`} />}
    >
      <DraftNotice form={form} />
      {inputs.map(one => (
        <Fragment key={one.name}>
          {one === later[0] && later.length > 1 && (
            <CheckField
              label={`No sample from this ${noun}`}
              value={unsampled}
              onChange={on =>
                form.setAll({
                  ...form.values,
                  ...Object.fromEntries(
                    later.map(({ untested }) => [untested, on]),
                  ),
                })
              }
            />
          )}
          {!form.values[one.untested] && input(one)}
          {cellOutside(typedRow, one.column) && (
            <Words role="alert" kind="label" ink="fail-ink">
              {`${one.column.label} is outside its limit`}
            </Words>
          )}
          {later.includes(one) && !(unsampled && later.length > 1) && (
            <CheckField
              label={`${one.column.label}: not tested`}
              {...bound<boolean>(form, one.untested)}
            />
          )}
        </Fragment>
      ))}
      {remove && (
        <Button
          kind="link"
          label={`Remove this ${noun}`}
          onPress={() => setRemoving(true)}
        />
      )}
    </Sheet>
  );
}

import {
  cellAwaited,
  cellDueDate,
  cellOutside,
  cellText,
  columnHeading,
  columnTotal,
  dotted,
  formatDay,
  holdsNumbers,
  limitsText,
  photosOf,
  readingText,
  rowNameOf,
  rowsText,
  type ItemTable,
  type TableColumn,
  type TableRow,
} from '@site-records/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { useSiteZone } from '../../../hooks/useRecords';

const MOST_ACROSS = 4;

/** Those that fit across a phone: the first, then any with limits or a total. The rest go in a line under each row. */
function leadingColumns({ columns }: ItemTable): TableColumn[] {
  const worded = columns.filter(one => one.kind !== 'photo' && !one.laterDays);
  const judged = worded.filter(
    one => holdsNumbers(one) && (one.total || limitsText(one)),
  );
  const chosen = [...new Set([...worded.slice(0, 1), ...judged, ...worded])];
  return worded.filter(one => chosen.indexOf(one) < MOST_ACROSS);
}

function Across({
  columns,
  renderCell,
}: {
  columns: readonly TableColumn[];
  renderCell(column: TableColumn, index: number): ReactNode;
}) {
  return (
    <View className="flex-row items-end gap-2">
      {columns.map((column, index) => (
        <View
          key={column.id}
          className={`flex-1 flex-row items-center gap-1 ${index > 0 ? 'justify-end' : ''}`}
        >
          {renderCell(column, index)}
        </View>
      ))}
    </View>
  );
}

interface RowProps {
  table: ItemTable;
  leading: readonly TableColumn[];
  row: TableRow;
  /** Without it, a value that is awaited is left out. */
  timeZone: string | undefined;
}

function RowValues({ table, leading, row, timeZone }: RowProps) {
  const rest = table.columns.filter(column => !leading.includes(column));
  const worded = (column: TableColumn) => {
    if (timeZone && cellAwaited(row, column)) {
      const due = formatDay(cellDueDate(table, row, column, timeZone), 'D MMM');
      return `${column.label}: awaited, due ${due}`;
    }
    const text = cellText(row, column);
    const unit = /\d$/.test(text) ? column.unit : '';
    return text && `${column.label}: ${readingText(text, unit)}`;
  };
  const within = dotted(
    ...rest.filter(one => !cellOutside(row, one)).map(worded),
  );
  return (
    <>
      <Across
        columns={leading}
        renderCell={column => {
          const outside = cellOutside(row, column);
          return (
            <>
              {outside && <Icon of={TriangleAlert} ink="fail-ink" size={14} />}
              <Words
                kind={outside ? 'label' : 'small'}
                ink={outside ? 'fail-ink' : 'foreground'}
                className="shrink"
              >
                {cellText(row, column) || '–'}
              </Words>
            </>
          );
        }}
      />
      {!!within && (
        <Words kind="caption" ink="quiet">
          {within}
        </Words>
      )}
      {table.columns
        .filter(column => cellOutside(row, column))
        .map(column => (
          <Words key={column.id} kind="tag" ink="fail-ink">
            {`${worded(column)}, outside the limit`}
          </Words>
        ))}
    </>
  );
}

interface Props {
  projectId: string;
  table: ItemTable;
  rows: readonly TableRow[];
  /** Absent where the rows cannot be changed. */
  onOpen?(rowId: string): void;
  /** False where something else says which values are still to come. */
  tellsAwaited?: boolean;
}

/** A table item's rows and totals. */
export function TableRows(props: Props) {
  const { projectId, table, rows, onOpen, tellsAwaited = true } = props;
  const timeZone = useSiteZone(tellsAwaited ? projectId : null);
  const leading = leadingColumns(table);
  const otherTotals = table.columns.flatMap(column => {
    const total = columnTotal(rows, column);
    return total === null || leading.indexOf(column) > 0
      ? []
      : `${column.label}: ${readingText(total, column.unit)} in all`;
  });
  return (
    <View testID="table">
      <View className="border-b border-border pb-1">
        <Across
          columns={leading}
          renderCell={(column, index) => (
            <Words
              kind="tag"
              ink="quiet"
              className={index > 0 ? 'shrink text-right' : 'shrink'}
            >
              {columnHeading(column)}
            </Words>
          )}
        />
      </View>
      {rows.map((row, index) => {
        const values = <RowValues {...{ table, leading, row, timeZone }} />;
        const photoIds = photosOf({ photoIds: [], rows: [row] });
        return (
          <View key={row.id} className="border-b border-border">
            {onOpen ? (
              <Tappable
                role="button"
                testID={`${rowNameOf(table)} ${index + 1}`}
                onPress={() => onOpen(row.id)}
                className="min-h-12 justify-center gap-0.5 py-2 active:opacity-70"
              >
                {values}
              </Tappable>
            ) : (
              <View className="gap-0.5 py-2">{values}</View>
            )}
            {photoIds.length > 0 && (
              <View className="pb-2">
                <PhotoStrip ids={photoIds} />
              </View>
            )}
          </View>
        );
      })}
      <View className="gap-0.5 pt-2">
        <Across
          columns={leading}
          renderCell={(column, index) => (
            <Words kind="label" className="shrink">
              {index > 0
                ? columnTotal(rows, column)
                : rowsText(table, rows.length)}
            </Words>
          )}
        />
        {otherTotals.length > 0 && (
          <Words kind="tag">{dotted(...otherTotals)}</Words>
        )}
      </View>
    </View>
  );
}

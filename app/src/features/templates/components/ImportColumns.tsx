import {
  COLUMN_ROLES,
  dotted,
  isReadable,
  type ColumnRole,
  type ImportPlan,
  type ImportTable,
} from '@site-records/domain';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { CheckField } from '../../../components/fields/CheckField';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { ListScreen } from '../../../components/ListScreen';
import type { ScreenProps } from '../../../components/Screen';
import { Words } from '../../../components/Words';
import type { ImportPreviewing } from '../hooks/useImportPreview';

export interface TabProps {
  preview: ImportPreviewing;
  frame: ScreenProps;
}

const ROLES = Object.entries(COLUMN_ROLES) as [ColumnRole, string][];

/** What can be imported or left, each under its name. A sheet that holds several kinds of table has one for each. */
function sourcesOf({ tables, layouts }: ImportPlan) {
  const readable = tables.filter(isReadable);
  const sources = new Map<string, ImportTable[]>();
  for (const table of readable) {
    const { place, hidden, register, layout = -1 } = table;
    const shared = readable.some(
      one => one.place === place && one.layout !== table.layout,
    );
    const headings =
      register ?? layouts[layout]?.map(column => column.heading) ?? [];
    const name = dotted(
      hidden ? `${place} (hidden)` : place,
      (shared || register || !place) &&
        headings.filter(Boolean).slice(0, 3).join(', '),
    );
    sources.set(name, [...(sources.get(name) ?? []), table]);
  }
  return [...sources];
}

/** The sheets or tables to import, and what each of their columns holds. */
export function ImportColumns({ preview, frame }: TabProps) {
  const { tables, layouts } = preview.plan;
  const readable = tables.filter(table => table.layout !== undefined);
  const sources = sourcesOf(preview.plan);
  const columns = layouts.flatMap((own, layout) => {
    const users = readable.filter(one => one.layout === layout && !one.skipped);
    const where = [...new Set(users.map(table => table.place))].join(', ');
    return users.length > 0
      ? own.map((column, at) => ({ ...column, layout, at, where }))
      : [];
  });
  return (
    <ListScreen
      {...frame}
      rows={columns}
      keyOf={({ layout, at }) => `${layout} ${at}`}
      renderRow={({ heading, example, role, party, layout, at, where }) => (
        <View className="gap-3">
          {at === 0 && layouts.length > 1 && !!where && (
            <Words role="heading" aria-level={2} kind="label" ink="quiet">
              {where}
            </Words>
          )}
          <ChoiceField
            label={role === 'party' ? party || heading : heading}
            hint={example ? `Such as “${example.slice(0, 80)}”` : undefined}
            choices={ROLES}
            value={role}
            onChange={chosen => preview.setRole(layout, at, chosen)}
          />
        </View>
      )}
    >
      {frame.children}
      {(sources.length > 1 || readable[0]?.skipped || !readable[0]) && (
        <Card className="px-4 py-1">
          {sources.map(([name, own]) => (
            <CheckField
              key={name}
              label={name}
              value={!own[0]?.skipped}
              onChange={on => preview.setSkipped(own, !on)}
            />
          ))}
        </Card>
      )}
    </ListScreen>
  );
}

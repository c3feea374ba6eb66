import { COLUMN_ROLES, type ColumnRole } from '@site-records/domain';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { CheckField } from '../../../components/fields/CheckField';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { ListScreen } from '../../../components/ListScreen';
import type { ScreenProps } from '../../../components/Screen';
import { Words } from '../../../components/Words';
import type { ImportPreviewing } from '../hooks/useTemplateImport';

export interface TabProps {
  preview: ImportPreviewing;
  frame: ScreenProps;
}

const ROLES = Object.entries(COLUMN_ROLES) as [ColumnRole, string][];

/** The sheets or tables to import, and what each of their columns holds. */
export function ImportColumns({ preview, frame }: TabProps) {
  const { tables, layouts } = preview.plan;
  const readable = tables.filter(table => table.layout !== undefined);
  const places = [
    ...new Map(readable.map(table => [table.place, table])).values(),
  ];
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
      renderRow={({ heading, example, role, layout, at, where }) => (
        <View className="gap-3">
          {at === 0 && layouts.length > 1 && !!where && (
            <Words role="heading" aria-level={2} kind="label" ink="quiet">
              {where}
            </Words>
          )}
          <ChoiceField
            label={heading}
            hint={example ? `Such as “${example.slice(0, 80)}”` : undefined}
            choices={ROLES}
            value={role}
            onChange={chosen => preview.setRole(layout, at, chosen)}
          />
        </View>
      )}
    >
      {frame.children}
      {(places.length > 1 || places[0]?.hidden) && (
        <Card className="px-4 py-1">
          {places.map(({ place, skipped, hidden }) => (
            <CheckField
              key={place}
              label={hidden ? `${place} (hidden)` : place}
              value={!skipped}
              onChange={on => preview.setSkipped(place, !on)}
            />
          ))}
        </Card>
      )}
    </ListScreen>
  );
}

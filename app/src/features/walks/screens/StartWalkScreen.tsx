import { counted, dotted, walkTemplateType } from '@site-records/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { FoldedWithdrawn } from '../../../components/Folded';
import { ListScreen } from '../../../components/ListScreen';
import { MarkConflict } from '../../../components/MarkConflict';
import { WithdrawnRow } from '../../../components/records/WithdrawnRow';
import { useWithdrawn } from '../../../hooks/useRecordState';
import { useStartWalk } from '../hooks/useWalks';

export function StartWalkScreen() {
  const { templates, start, edit, back } = useStartWalk();
  const withdrawn = useWithdrawn(walkTemplateType);
  return (
    <ListScreen
      title="Start safety walk"
      subtitle="Choose a template"
      onBack={back}
      read={templates}
      rows={templates.data}
      keyOf={({ id }) => id ?? 'starter'}
      renderRow={template => {
        const { id, name, items } = template;
        return (
          <View className="flex-row items-center gap-1">
            <View className="flex-1">
              <MarkConflict recordId={id ?? ''}>
                <RowCard
                  icon={Footprints}
                  title={name}
                  detail={dotted(
                    counted(items.length, 'item'),
                    !id && 'Starter',
                  )}
                  onPress={() => start(template)}
                />
              </MarkConflict>
            </View>
            {edit && !!id && (
              <IconButton
                icon={Pencil}
                label={`Edit ${name}`}
                onPress={() => edit(id)}
              />
            )}
          </View>
        );
      }}
      footer={
        edit && (
          <>
            <Button
              kind="plain"
              icon={Plus}
              label="New template"
              onPress={edit}
            />
            <FoldedWithdrawn count={withdrawn.length}>
              {withdrawn.map(record => (
                <WithdrawnRow
                  key={record.id}
                  type={walkTemplateType}
                  record={record}
                  onPress={() => edit(record.id)}
                />
              ))}
            </FoldedWithdrawn>
          </>
        )
      }
    />
  );
}

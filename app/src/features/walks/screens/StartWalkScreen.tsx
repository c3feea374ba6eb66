import { counted, dotted } from '@site-records/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { useStartWalk } from '../hooks/useWalks';

export function StartWalkScreen() {
  const { templates, start, edit, back } = useStartWalk();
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
              <RowCard
                icon={Footprints}
                title={name}
                detail={dotted(counted(items.length, 'item'), !id && 'Starter')}
                onPress={() => start(template)}
              />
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
          <Button
            kind="plain"
            icon={Plus}
            label="New template"
            onPress={edit}
          />
        )
      }
    />
  );
}

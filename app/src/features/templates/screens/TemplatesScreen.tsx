import { counted, dotted } from '@site-records/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { MarkConflict } from '../../../components/MarkConflict';
import { NothingYet } from '../../../components/NothingYet';
import { OnceFetched } from '../../../components/OnceFetched';
import { documentLine } from '../components/PlanSummary';
import { useTemplateList } from '../hooks/useTemplateList';

export function TemplatesScreen() {
  const { read, create, importFile, browseStarters, open } = useTemplateList();
  return (
    <ListScreen
      title="Templates"
      subtitle="Inspection and test plans"
      read={read}
      rows={read.data}
      keyOf={template => template.id}
      renderRow={({ id, name, stages, version, retired, ...numbered }) => (
        <MarkConflict recordId={id}>
          <RowCard
            icon={ListChecks}
            tone={retired ? 'quiet' : 'primary'}
            title={name}
            detail={dotted(
              retired && 'Retired',
              documentLine(numbered),
              counted(stages, 'stage'),
              `version ${version}`,
            )}
            onPress={() => open(id)}
          />
        </MarkConflict>
      )}
      empty={
        <OnceFetched what="templates">
          <NothingYet
            icon={ListChecks}
            title="No templates yet"
            advice="Import the ITP that you already use, adapt a starter, or write your own. Then run it on every lot."
          />
        </OnceFetched>
      }
      bar={<Button icon={Plus} label="New template" onPress={create} />}
    >
      <View className="flex-row gap-3">
        <Button
          kind="plain"
          className="flex-1"
          icon={FileUp}
          label="Import"
          onPress={importFile}
        />
        <Button
          kind="plain"
          className="flex-1"
          icon={BookOpen}
          label="Starters"
          onPress={browseStarters}
        />
      </View>
    </ListScreen>
  );
}

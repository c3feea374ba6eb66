import { counted, dotted } from '@site-records/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { useTemplateList } from '../hooks/useTemplateList';

export function TemplatesScreen() {
  const { read, templates, create, open } = useTemplateList();
  return (
    <ListScreen
      title="Templates"
      subtitle="Inspection and test plans"
      read={read}
      rows={templates}
      keyOf={template => template.id}
      renderRow={({ id, name, stages, version }) => (
        <RowCard
          icon={ListChecks}
          title={name}
          detail={dotted(counted(stages.length, 'stage'), `version ${version}`)}
          onPress={() => open(id)}
        />
      )}
      empty={
        <NothingYet
          icon={ListChecks}
          title="No templates yet"
          advice="Write the stages and checks of an ITP once, then run it on every lot."
        />
      }
      bar={<Button icon={Plus} label="New template" onPress={create} />}
    />
  );
}

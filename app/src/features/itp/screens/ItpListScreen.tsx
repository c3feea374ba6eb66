import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { Chips } from '../../../components/Chips';
import { TextField } from '../../../components/fields/TextField';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { AssignButton } from '../components/Assignee';
import { BarButtons } from '../components/BarButtons';
import { ItpRow } from '../components/ItpRow';
import { useItpList } from '../hooks/useItpList';

export function ItpListScreen() {
  const list = useItpList();
  return (
    <ListScreen
      title="ITPs"
      subtitle={list.projectName}
      onBack={list.back}
      actions={list.any && <AssignButton projectId={list.projectId} />}
      pinned={
        list.any && (
          <TextField
            unlabelled
            label="Search ITPs"
            placeholder="Search by lot, name or reference"
            autoCorrect={false}
            returnKeyType="search"
            {...list.search}
          />
        )
      }
      read={list.read}
      rows={list.read.data}
      keyOf={row => row.line.id}
      renderRow={itp => <ItpRow itp={itp} onOpen={list.open} />}
      empty={
        list.any ? (
          <NothingYet
            icon={Search}
            title="No ITPs match"
            advice="Change the search, or choose All."
          />
        ) : (
          <NothingYet
            icon={ClipboardCheck}
            title="No ITPs yet"
            advice={
              list.staff
                ? 'Start one from a template, for a lot or a location.'
                : 'Those that the builder assigns to you show here.'
            }
          />
        )
      }
      bar={
        list.staff && (
          <BarButtons
            lesser={
              list.any && {
                icon: Grid3x3,
                label: 'Register',
                onPress: list.openRegister,
              }
            }
            main={{ icon: Plus, label: 'Start ITP', onPress: list.start }}
          />
        )
      }
    >
      {list.any && <Chips label="Show" {...list.filter} />}
    </ListScreen>
  );
}

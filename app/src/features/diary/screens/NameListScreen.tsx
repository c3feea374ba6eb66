import { NAME_LISTS, type NameList } from '@site-records/domain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { bound } from '../../../components/fields/FormField';
import { NameField } from '../../../components/fields/NameField';
import { SubmitBar } from '../../../components/FormScreen';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { forProject, type ProjectProps } from '../components/screenMakers';
import { useMergeForm, useNameList, type MergeProps } from '../hooks/useNames';

const LISTS = Object.entries(NAME_LISTS) as [NameList, string][];

function MergeSheet({
  otherSpellings,
  ...props
}: MergeProps & { otherSpellings: string[] }) {
  const { projectId, list, name, onClose } = props;
  const { form, part } = useMergeForm(props);
  return (
    <Sheet
      title={name}
      onClose={onClose}
      bar={<SubmitBar form={form} label="Merge" />}
    >
      {otherSpellings.map(other => (
        <Notice key={other} text={`Also typed as ${other}`}>
          <Button
            kind="link"
            label="Undo"
            spoken={`Undo the merge of ${other}`}
            onPress={() => part(other)}
          />
        </Notice>
      ))}
      <NameField
        label="Same as"
        except={name}
        {...{ projectId, list }}
        {...bound<string>(form, 'sameAs')}
      />
      <Words kind="caption" ink="quiet">
        Hours are then added up under that name. Each day keeps what was typed,
        so no signed day changes.
      </Words>
    </Sheet>
  );
}

function NameLists({ project, onBack }: ProjectProps) {
  const { list, setList, read, rows, opened, open } = useNameList(project.id);
  return (
    <>
      <ListScreen
        title="Firms and plant"
        subtitle={project.name}
        onBack={onBack}
        pinned={
          <Chips<NameList>
            label="List"
            choices={LISTS}
            value={list}
            onChange={setList}
          />
        }
        read={read}
        rows={rows}
        keyOf={row => row.name}
        renderRow={({ name, otherSpellings }) => (
          <RowCard
            title={name}
            detail={otherSpellings[0] && `Also ${otherSpellings.join(', ')}`}
            onPress={() => open(name)}
          />
        )}
        empty={
          <NothingYet
            icon={HardHat}
            title="None yet"
            advice="Names typed at the gate or in the diary are listed here."
          />
        }
      >
        {!!rows?.length && (
          <Words kind="small" ink="quiet">
            Spelt two ways? Tap the wrong one to merge it.
          </Words>
        )}
      </ListScreen>
      {opened && (
        <MergeSheet
          {...opened}
          projectId={project.id}
          list={list}
          onClose={() => open(null)}
        />
      )}
    </>
  );
}

export const NameListScreen = forProject(NameLists);

import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { ListScreen } from '../../../components/ListScreen';
import { MenuSheet } from '../../../components/MenuSheet';
import { NothingYet } from '../../../components/NothingYet';
import {
  RegisterHeading,
  RegisterKey,
  RegisterRow,
} from '../components/RegisterGrid';
import { useItpRegister } from '../hooks/useItpRegister';

export function ItpRegisterScreen() {
  const register = useItpRegister();
  const { rows, layout, paging, templates, any, choosing, setChoosing } =
    register;
  const gridded = !!rows?.length;
  return (
    <>
      <ListScreen
        wide
        joined
        title={register.title}
        subtitle={any ? register.subtitle : undefined}
        onBack={register.back}
        actions={
          <>
            {templates.some(one => !one.chosen) && (
              <IconButton
                icon={ChevronsUpDown}
                label="Choose template"
                onPress={() => setChoosing(true)}
              />
            )}
            {gridded && (
              <IconButton
                icon={Share}
                label="Share register"
                busy={register.share.busy}
                onPress={register.share.run}
              />
            )}
          </>
        }
        pinned={
          any && (
            <View className="-mb-3">
              <Chips label="Show" {...register.filter} />
              {gridded && <RegisterHeading layout={layout} paging={paging} />}
            </View>
          )
        }
        read={register.read}
        rows={rows}
        keyOf={row => row.line.id}
        renderRow={itp => (
          <RegisterRow itp={itp} layout={layout} onOpen={register.open} />
        )}
        footer={gridded && <RegisterKey />}
        empty={
          <NothingYet
            icon={Grid3x3}
            title={any ? 'No lots match' : 'No lots yet'}
            advice={
              any
                ? 'Choose All to see every lot.'
                : 'Start ITPs on a range of lots, such as Unit 101-124.'
            }
          />
        }
        bar={
          register.start && (
            <Button icon={Plus} label="Start ITPs" onPress={register.start} />
          )
        }
      />
      {choosing && (
        <MenuSheet
          title="Register for"
          options={templates}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

import { companyType } from '@site-records/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, View } from 'react-native';
import { Button } from '../../../components/Button';
import { NothingYet } from '../../../components/NothingYet';
import { Screen } from '../../../components/Screen';
import { Words } from '../../../components/Words';
import { useDevice } from '../../../hooks/useDevice';
import { useRecord } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import { useLogo } from '../hooks/useLogo';

export function LogoScreen() {
  const logo = useRecord(companyType, useDevice().account.companyId).data?.logo;
  const { choose, remove } = useLogo();
  return (
    <Screen
      title="Company logo"
      onBack={useGo().back}
      bar={
        <>
          <Button
            label="Choose a picture"
            busy={choose.busy}
            onPress={choose.run}
          />
          {!!logo && (
            <Button
              kind="plain"
              label="Remove logo"
              busy={remove.busy}
              onPress={remove.run}
            />
          )}
        </>
      }
    >
      {logo ? (
        <>
          <View className="rounded-xl border border-border bg-white p-4">
            <Image
              source={{ uri: logo }}
              alt="The company’s logo"
              resizeMode="contain"
              className="h-20 w-full"
            />
          </View>
          <Words kind="small" ink="quiet">
            It heads every PDF from now on. Those that are already sealed do not
            change.
          </Words>
        </>
      ) : (
        <NothingYet
          icon={ImageIcon}
          title="No logo yet"
          advice="Choose a PNG or JPEG file, and it will head every PDF from now on. This needs a signal."
        />
      )}
    </Screen>
  );
}

import Aperture from 'lucide-react-native/icons/aperture';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { useAction } from '../../hooks/useAction';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { LookContext } from '../../hooks/useLook';
import { LOOKS } from '../../pages/theme';
import { lendViewfinder } from '../../infrastructure/camera/viewfinders';
import { uriOfPath } from '../../infrastructure/files/paths';
import { Button } from '../Button';
import { NothingYet } from '../NothingYet';
import { Notice } from '../Notice';
import { Messages } from '../Messages';
import { Overlay } from '../Overlay';
import { CameraPicture } from './CameraPicture';

type Finish = (uris: string[]) => void;

const ALWAYS_DARK = { look: LOOKS.dark, choice: 'dark', choose() {} } as const;

function LiveCamera({ onFinish }: { onFinish: Finish }) {
  const device = useCameraDevice('back');
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const [fault, setFault] = useState<Error | null>(null);
  const shutter = useAction(async () => {
    if (!device) {
      throw new Error('No camera was found on this device.');
    }
    const flashMode = device.hasFlash ? 'auto' : 'off';
    const { filePath } = await output.capturePhotoToFile({ flashMode }, {});
    onFinish([uriOfPath(filePath)]);
  });
  return (
    <>
      <View className="flex-1 overflow-hidden rounded-2xl bg-black">
        {device && (
          <CameraPicture
            device={device}
            outputs={[output]}
            resizeMode="contain"
            onError={setFault}
          />
        )}
      </View>
      {fault && <Notice tone="fail" text={fault.message} />}
      <Button
        icon={Aperture}
        label="Capture"
        busy={shutter.busy}
        onPress={shutter.run}
      />
    </>
  );
}

function CameraPage({ onFinish }: { onFinish: Finish }) {
  const access = useCameraAccess();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const cancel = () => onFinish([]);
  return (
    <Overlay label="Camera" onClose={cancel} className="bg-background">
      <StatusBar barStyle="light-content" />
      <View
        className="flex-1 justify-end gap-3 px-4 py-3"
        style={{
          marginTop: top,
          marginBottom: bottom,
          marginLeft: left,
          marginRight: right,
        }}
      >
        {access === 'granted' && <LiveCamera onFinish={onFinish} />}
        {access === 'denied' && (
          <NothingYet
            icon={CameraOff}
            title="The camera is off for this app"
            advice="Allow it in Settings, or choose a photo from the library."
          >
            <Button
              label="Open settings"
              onPress={() => openSettings('application')}
            />
          </NothingYet>
        )}
        <Button kind="plain" label="Cancel" onPress={cancel} />
        <Messages layer="sheet" />
      </View>
    </Overlay>
  );
}

/** The place where the camera opens when a photo is asked for. It shows nothing until then. */
export function Viewfinder() {
  const [asked, setAsked] = useState<{ finish: Finish } | null>(null);
  useEffect(
    () => lendViewfinder(() => new Promise(finish => setAsked({ finish }))),
    [],
  );
  return (
    asked && (
      <LookContext value={ALWAYS_DARK}>
        <CameraPage
          onFinish={uris => {
            setAsked(null);
            asked.finish(uris);
          }}
        />
      </LookContext>
    )
  );
}

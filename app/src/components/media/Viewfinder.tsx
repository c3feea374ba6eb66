import Aperture from 'lucide-react-native/icons/aperture';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { useAction } from '../../hooks/useAction';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { lendViewfinder } from '../../infrastructure/camera/viewfinders';
import { uriOfPath } from '../../infrastructure/files/paths';
import { LOOKS } from '../../pages/theme';
import { Button } from '../Button';
import { Messages } from '../Messages';
import { NothingYet } from '../NothingYet';
import { Notice } from '../Notice';

type Finish = (uris: string[]) => void;

function LiveCamera({ onFinish }: { onFinish: Finish }) {
  const device = useCameraDevice('back');
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const [fault, setFault] = useState<Error | null>(null);
  const shutter = useAction(async () => {
    const flashMode = device?.hasFlash ? 'auto' : 'off';
    const { filePath } = await output.capturePhotoToFile({ flashMode }, {});
    onFinish([uriOfPath(filePath)]);
  });
  return (
    <>
      <View className="flex-1 overflow-hidden rounded-2xl bg-black">
        {device && (
          <Camera
            isActive
            device={device}
            outputs={[output]}
            resizeMode="contain"
            enableNativeZoomGesture
            enableNativeTapToFocusGesture
            onError={setFault}
            style={StyleSheet.absoluteFill}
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
  const { top, bottom } = useSafeAreaInsets();
  const cancel = () => onFinish([]);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={cancel}
    >
      <View style={LOOKS.dark.tokens} className="flex-1 bg-background">
        <View
          className="flex-1 justify-end gap-3 px-4 py-3"
          style={{ marginTop: top, marginBottom: bottom }}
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
        </View>
        <Messages />
      </View>
    </Modal>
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
      <CameraPage
        onFinish={uris => {
          setAsked(null);
          asked.finish(uris);
        }}
      />
    )
  );
}

import { StyleSheet } from 'react-native';
import { Camera, type CameraViewProps } from 'react-native-vision-camera';
import { useInFront } from '../../hooks/useInFront';

type Props = Pick<
  CameraViewProps,
  'device' | 'outputs' | 'onError' | 'resizeMode'
>;

/** The camera's picture, filling its parent. It lets the camera go while the app is not in front. */
export function CameraPicture(props: Props) {
  return (
    <Camera
      isActive={useInFront()}
      // Android's faster surface can be neither clipped nor layered.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

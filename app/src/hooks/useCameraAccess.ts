import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';

/** Phones only. Asks for the camera, and looks again when the user comes back from Settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied'>(
    'asking',
  );
  useEffect(() => {
    const camera =
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA;
    const settle = (answer: Promise<PermissionStatus>) =>
      answer.then(
        status => setAccess(status === RESULTS.GRANTED ? 'granted' : 'denied'),
        () => setAccess('denied'),
      );
    void settle(request(camera));
    const returns = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void settle(check(camera));
      }
    });
    return () => returns.remove();
  }, []);
  return access;
}

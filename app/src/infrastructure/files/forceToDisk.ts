import { requireNativeModule } from 'expo';

/** The app's own module, in `app/modules/force-to-disk`: no file library has this call. */
const native = requireNativeModule<{ force(path: string): Promise<void> }>(
  'ForceToDisk',
);

/** Resolves once these will outlast a power cut. A file needs its own path for its bytes, and its folder's for its name. */
export async function forceToDisk(...paths: string[]): Promise<void> {
  for (const path of paths) {
    await native.force(path);
  }
}

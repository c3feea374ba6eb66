import { LOGO_MEGABYTES, MEGABYTE, refuse } from '@site-records/domain';
import { strFromU8 } from 'fflate';
import { tell, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';

/** The server scales the logo and every device gets that copy, so changing it needs a signal. */
export function useLogo() {
  const { api, platform, sync } = useDevice();
  async function send(image: string | null) {
    await api.post<{ logo: unknown }>('/company/logo', { image }, 'logo');
    await sync.syncNow();
    tell(image ? 'Logo saved' : 'Logo removed');
  }
  return {
    choose: useAction(async () => {
      const picked = await platform.documents.pick('any');
      if (!picked) {
        return;
      }
      const most = LOGO_MEGABYTES * MEGABYTE;
      const bytes = await platform.documents.read(picked, most + 1);
      if (bytes.length > most || bytes.length === 0) {
        throw refuse.badFile(
          `Choose a PNG or JPEG picture of up to ${LOGO_MEGABYTES} MB.`,
        );
      }
      await send(btoa(strFromU8(bytes, true)));
    }),
    remove: useAction(() => send(null)),
  };
}

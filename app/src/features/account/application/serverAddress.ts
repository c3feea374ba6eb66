import { refuse } from '@site-records/domain';
import type { Platform } from '../../../infrastructure/platform';

const SECRET = 'server';

const ADDRESS =
  /^(?:(https?):\/\/)?([\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])\.?(:\d{1,5})?(?:[/?#]\S*)?$/;

/** The server in an address as people type or paste it: "Records.example.com/projects" means https://records.example.com. Null if there is none. */
export function serverIn(text: string): string | null {
  const [, scheme = 'https', host, port = ''] =
    ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  return host ? `${scheme}://${host}${port}` : null;
}

/** Any of the server's links will do, a site's poster too. An induction pass looks like a bare host name, and will not. */
export const serverInQrCode = (text: string) =>
  text.includes('://') ? serverIn(text) : null;

/** The server that a phone is told of. Only a debug build may use plain HTTP. */
export function typedServer(text: string, debugBuild: boolean): string {
  const url = serverIn(text);
  if (!url) {
    throw refuse.invalid('Server address must look like records.example.com');
  }
  if (url.startsWith('http:') && !debugBuild) {
    throw refuse.invalid(
      'The app talks only to servers whose address starts with https://. Ask the person who runs yours.',
    );
  }
  return url;
}

/** An address without the https:// that goes without saying. */
export const shortAddress = (url: string) => url.replace('https://', '');

export const isOnThisComputer = (url: string) =>
  /\/\/(localhost|127(\.\d+){3}|\[::1\])(:|$)/.test(url);

export const lastServer = ({ secrets }: Platform) => secrets.read(SECRET);

export const rememberServer = ({ secrets }: Platform, url: string) =>
  secrets.write(SECRET, url);

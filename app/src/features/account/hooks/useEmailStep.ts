import { codeRequestFields, field } from '@site-records/domain';
import { useEffect, useRef, useState } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { Unreachable } from '../../../infrastructure/api/serverApi';
import {
  lastServer,
  rememberServer,
  serverInQrCode,
  shortAddress,
  typedServer,
} from '../application/serverAddress';
import { askForCode } from '../application/signIn';

export interface CodeSent {
  serverUrl: string;
  email: string;
}

const fields = { ...codeRequestFields, server: field.text('Server address') };

const noServerAt = (url: string) =>
  new Error(
    `No Site Records server answered at ${shortAddress(url)}. Check the address, and that this phone is online.`,
  );

/** Takes the email and, on a phone, the server's address, and asks for a code. */
export function useEmailStep(onSent: (sent: CodeSent) => void) {
  const { platform } = useSession();
  const asksForServer = platform.serverUrl === null;
  const [scanning, setScanning] = useState(false);

  const form = useFieldsForm({
    fields,
    initial: { server: platform.serverUrl ?? '', email: '' },
    async onSubmit({ server, email }) {
      const serverUrl = platform.serverUrl ?? typedServer(server, __DEV__);
      await askForCode(platform, serverUrl, email).catch((error: unknown) => {
        throw asksForServer && error instanceof Unreachable
          ? noServerAt(serverUrl)
          : error;
      });
      await rememberServer(platform, serverUrl);
      onSent({ serverUrl, email });
    },
  });

  const latest = useRef(form);
  latest.current = form;
  useEffect(() => {
    lastServer(platform).then(url => {
      if (url && !latest.current.values.server) {
        latest.current.set('server', shortAddress(url));
      }
    }, tellError);
  }, [platform]);

  return {
    form,
    asksForServer,
    scanning,
    setScanning,
    scanned(text: string) {
      const url = serverInQrCode(text);
      if (url) {
        form.set('server', shortAddress(url));
        setScanning(false);
      } else {
        tellError('That QR code holds no server address.');
      }
    },
  };
}

import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
// Under Jest, NativeWind styles nothing unless this is loaded.
import 'react-native-css-interop/dist/runtime/components';
import { pressFound, typeInFound } from '../../app/src/testing/gestures';
import { renderApp } from '../../app/src/testing/renderApp';
import { sampleJob, signatureBytes } from '../../server/src/testing/sampleJob';
import { serve } from '../support/serve';
import { hardware, installAfresh } from './fakes/hardware';

// Screens and sheets underneath the open one can still be in the tree.
const last = async finding => (await finding).at(-1);

function loadStyles() {
  const compiled = execFileSync(
    process.execPath,
    [join(__dirname, 'compileStyles.js')],
    { env: { NATIVEWIND_OS: Platform.OS } },
  );
  StyleSheet.registerCompiled(JSON.parse(compiled));
}

/** The whole app as the phone builds it, with its own adapters, against the real server. */
export function setNativePhone() {
  const homes = [];
  const phone = {
    server: null,
    role: (role, name) => last(screen.findAllByRole(role, { name })),
    sees: text => last(screen.findAllByText(text)),
    field: label => last(screen.findAllByLabelText(label)),
    tap: (name, role = 'button') =>
      pressFound(() =>
        screen.getAllByRole(role, { name, disabled: false }).at(-1),
      ),
    press: control => fireEvent.press(control),
    fill: (label, text) =>
      typeInFound(() => screen.getAllByLabelText(label).at(-1), text),
    drawSignature: async () =>
      fireEvent.press(await phone.field('Signature pad')),

    /** Installs the app, signs in, and opens a screen by its link. */
    async signIn(email, path) {
      renderApp({}, path);
      await phone.fill('Server address', phone.server.url);
      await phone.fill('Email', email);
      await phone.tap('Send code');
      await phone.fill('Code', await phone.server.codeFor(email));
      await phone.tap('Sign in');
    },

    /** Signs in to a new company's job, at a path made from its ids. */
    async openJob(pathOf) {
      const email = `admin-${randomUUID()}@example.com`;
      const api = await phone.server.api(email);
      const job = await sampleJob(api);
      await phone.signIn(email, pathOf(job));
      return { api, ...job };
    },
  };

  beforeAll(async () => {
    loadStyles();
    hardware.signature = `data:image/png;base64,${(await signatureBytes()).toString('base64')}`;
    phone.server = await serve();
  });
  beforeEach(() => {
    installAfresh();
    AppState.addEventListener.mockClear();
    homes.push(hardware.home);
    hardware.photo = join(__dirname, '../samples/photos/orientation-6.jpg');
  });
  afterAll(async () => {
    await phone.server.stop();
    homes.forEach(home => rmSync(home, { recursive: true, force: true }));
  });
  return phone;
}

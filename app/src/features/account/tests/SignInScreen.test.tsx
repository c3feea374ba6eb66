import { screen, waitFor } from '@testing-library/react-native';
import { nodePlatform } from '../../../../headless/nodePlatform';
import { press, type } from '../../../testing/gestures';
import { renderApp } from '../../../testing/renderApp';

test('the first company on a server with mail is sent with the setup code', async () => {
  const sent = {};
  const refusal = { code: 'wrong_console_code', message: 'Not recognised' };
  async function fetch(url, { body }) {
    sent[url] = JSON.parse(body);
    const ok = url !== '/companies';
    const reply = {
      sent: true,
      token: 'a',
      member: null,
      needsSetupCode: true,
      installationId: crypto.randomUUID(),
    };
    return Response.json(ok ? reply : refusal, { status: ok ? 200 : 403 });
  }
  const origin = 'https://records.example.com';
  renderApp({
    platform: nodePlatform('', {
      serverUrl: origin,
      fetch: (url, init) => fetch(url.replace(origin, ''), init),
    }),
  });
  await type('Email', 'admin@example.com');
  await press('Send code');
  await type('Code', '123456');
  await press('Sign in');
  await type('Setup code', '1234 5678 9012');
  await type('Company name', 'Sample Builders');
  await type('Your name', 'Sample Admin');
  await press('Create company');
  await waitFor(() =>
    expect(sent['/companies'].setupCode).toBe('1234 5678 9012'),
  );
  await screen.findByText('Not recognised');
});

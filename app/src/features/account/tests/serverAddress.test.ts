import fc from 'fast-check';
import {
  isOnThisComputer,
  serverIn,
  serverInQrCode,
  shortAddress,
  typedServer,
} from '../application/serverAddress';

test.each([
  ['records.example.com', 'https://records.example.com'],
  [' Records.Example.com/ ', 'https://records.example.com'],
  ['records.example.com.', 'https://records.example.com'],
  ['HTTPS://example.com:8443/projects/1?a=b#c', 'https://example.com:8443'],
  ['http://192.0.2.4:8080', 'http://192.0.2.4:8080'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
  ['sam@example.com', null],
  ['https://example.com@example.org', null],
  ['ftp://example.com', null],
  ['Sample Builders', null],
  ['https://', null],
])('%j names the server %j', (text, url) => {
  expect(serverIn(text)).toBe(url);
});

test('any link gives its own origin, and so does the short form that the field shows', () => {
  const links = fc.webUrl({ withQueryParameters: true, withFragments: true });
  fc.assert(
    fc.property(links, link => {
      const { origin } = new URL(link);
      expect(serverInQrCode(link)).toBe(origin);
      expect(serverIn(shortAddress(origin))).toBe(origin);
    }),
    { seed: 10 },
  );
});

test('a QR code that is not a link names no server', () => {
  expect(serverInQrCode('7KQ2-M4XP')).toBeNull();
});

test('plain HTTP is for debug builds only', () => {
  expect(typedServer('http://example.com', true)).toBe('http://example.com');
  expect(() => typedServer('http://example.com', false)).toThrow('https://');
});

test('only loopback addresses are taken to be out of reach of a phone', () => {
  expect(
    [
      'http://localhost:8080',
      'http://127.0.0.1',
      'https://localhost.example.com',
    ].map(isOnThisComputer),
  ).toEqual([true, true, false]);
});

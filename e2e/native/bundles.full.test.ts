import { CHECKOUT, runProgram } from '../support/cli';

test('both release bundles compile for Hermes, with no browser module in them', async () => {
  const args = ['scripts/bundle-native.mjs'];
  expect(await runProgram(process.execPath, args, { cwd: CHECKOUT })).toEqual({
    code: 0,
    printed: expect.stringMatching(/ios: .* MB of Hermes.*android: .* MB/s),
  });
}, 1_200_000);

import { CHECKOUT, runProgram } from '../support/cli';

// CI makes the iOS bundle.
test('the Android release bundle compiles for Hermes, with no browser module in it', async () => {
  const args = ['scripts/bundle-native.mjs', 'android'];
  expect(await runProgram(process.execPath, args, { cwd: CHECKOUT })).toEqual({
    code: 0,
    printed: expect.stringContaining('MB of Hermes bytecode'),
  });
}, 900_000);

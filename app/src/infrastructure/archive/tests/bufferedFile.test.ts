import { MEGABYTE } from '@site-records/domain';
import fc from 'fast-check';
import { BufferedFile } from '../bufferedFile';

const HEADER = 40;

test('entries that are finished or taken back leave the right bytes, wherever the buffer ends', async () => {
  const nearTheEdge = fc
    .integer({ min: -90, max: 10 })
    .map(n => 4 * MEGABYTE + n);
  const entry = fc.tuple(fc.oneof(fc.nat(60), nearTheEdge), fc.boolean());
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { maxLength: 4 }), async entries => {
      const disk = Buffer.alloc(17 * MEGABYTE);
      const file = new BufferedFile({
        async write(bytes, position) {
          await new Promise(resolve => setImmediate(resolve));
          disk.set(bytes, position);
        },
        close: async length => disk.subarray(0, length),
      });
      const expected = [];
      for (const [n, [size, kept]] of entries.entries()) {
        const [header, body] = [
          Buffer.alloc(HEADER, 10 + n),
          Buffer.alloc(size, 20 + n),
        ];
        const start = file.length;
        await file.append(Buffer.alloc(HEADER, 1));
        await file.append(body);
        await (kept ? file.overwrite(header, start) : file.rewind(start));
        expected.push(...(kept ? [header, body] : []));
      }
      expect((await file.close()).equals(Buffer.concat(expected))).toBe(true);
    }),
    { seed: 9, numRuns: 60 },
  );
});

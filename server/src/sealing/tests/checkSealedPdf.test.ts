import fc from 'fast-check';
import { plainStages, sealingJob, sealOf } from '../../testing/sealing';
import { testServer } from '../../testing/testServer';
import { checkSealedPdf } from '../../pdf/signature/checkSealedPdf';
import { findSlot } from '../../pdf/signature/slot';

/** What a careless reader of the file would take for its own parts. */
const LOOKALIKE =
  '\n<<\n/Type /Sig\n/ByteRange [0 9999999999 9999999999 9999999999]\n/Contents <00>\n<<\n/Type /EmbeddedFile\n>>\nstream\n';

let pdf;

beforeAll(async () => {
  const server = await testServer();
  const admin = await server.newCompany();
  const job = await sealingJob(admin, [
    { ...plainStages(1)[0], title: LOOKALIKE },
  ]);
  ({ pdf } = await sealOf(admin, await job.sign('a')));
  await server.stop();
});

const intact = bytes => checkSealedPdf(bytes).intact;

test('text that looks like a signature or an attachment is only text', () => {
  expect(checkSealedPdf(pdf).sealed.record.stageTitle).toBe(LOOKALIKE);
});

test('any changed byte is caught, in the signature and its padding too', () => {
  const { start, end } = findSlot(pdf);
  const place = fc.oneof(
    fc.nat(pdf.length - 1),
    fc.nat(start + 1600),
    fc.integer({ min: start, max: end }),
  );
  const byte = fc.oneof(
    fc.nat(255),
    fc.constantFrom(...Buffer.from('019afAF')),
  );
  fc.assert(
    fc.property(place, byte, (at, value) => {
      const copy = Buffer.from(pdf);
      copy[at] = value;
      return intact(copy) === (value === pdf[at]);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test('nothing can be added or cut off, and other files are not sealed', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 1 }),
      fc.nat(pdf.length - 1),
      (extra, length) =>
        ![Buffer.concat([pdf, extra]), pdf.subarray(0, length), extra].some(
          intact,
        ),
    ),
    { seed: 5, numRuns: 50 },
  );
});

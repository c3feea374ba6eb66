import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { setArchives, signAndSeal, verifyByCommand } from '../support/archives';
import { setDevices } from '../support/devices';

const site = setDevices();
const disk = setArchives();

const STAGES = ['One', 'Two', 'Three'].map(title => ({
  id: title,
  title,
  items: [{ id: 'item', text: 'Checked' }],
}));

const hashOf = bytes => createHash('sha256').update(bytes).digest('hex');

test('verify accepts an archive as exported, and names each kind of tampering', async () => {
  const admin = await site.server.newCompany();
  const job = await sampleJob(admin, STAGES);
  for (const { id } of STAGES) {
    await signAndSeal(admin, job, id);
  }
  const device = await site.deviceOf(admin);
  const archive = await disk.exportFrom(device);
  const [{ fingerprint }] = await admin.all('seal');
  const named = ending => archive.names.find(name => name.endsWith(ending));

  const verify = (path, trusted = fingerprint) =>
    verifyByCommand(path, '--fingerprint', trusted);
  /** Verifies a copy with some entries replaced or, for null, removed. A careful forger rewrites SHA256SUMS too. */
  function tampered(changes, careful = true) {
    const { SHA256SUMS, ...rest } = { ...archive.entries, ...changes };
    const kept = Object.entries(rest).filter(([, bytes]) => bytes);
    const sums = kept.map(([name, bytes]) => `${hashOf(bytes)}  ${name}\n`);
    kept.push([
      'SHA256SUMS',
      careful ? Buffer.from(sums.join('')) : SHA256SUMS,
    ]);
    const path = join(disk.folder, 'tampered.zip');
    writeFileSync(path, zipSync(Object.fromEntries(kept)));
    return verify(path);
  }
  const edited = (ending, edit) => ({
    [named(ending)]: Buffer.from(edit(archive.text(ending))),
  });
  const without = (ending, unwanted) =>
    edited(ending, json =>
      JSON.stringify(JSON.parse(json).filter(one => !unwanted(one))),
    );

  expect(verify(archive.path)).toMatch(/^exit 0.*Sealed PDFs: 3/s);
  expect(tampered({})).toMatch(/^exit 0/);
  expect(verify(archive.path, '0'.repeat(64))).toMatch(/^exit 2/);
  const empty = await disk.exportFrom(device, { to: '2020-01-01' });
  expect(verify(empty.path)).toMatch(/^exit 2.*no sealed PDF/);

  const careless = tampered(
    {
      ...edited('ITPs.csv', csv => csv.replace('Lot 4', 'Lot 5')),
      'extra.txt': Buffer.from(''),
      'index.html': null,
    },
    false,
  );
  expect(careless).toMatch(/^exit 1/);
  expect(careless).toContain('ITPs.csv was altered');
  expect(careless).toContain('extra.txt was added');
  expect(careless).toContain('index.html is missing');

  expect(tampered({ [named('Three.pdf')]: null })).toMatch(
    /^exit 1.*PDF of seal 3 .* is missing/s,
  );
  expect(
    tampered({
      [named('Two.pdf')]: null,
      ...without('/seal.json', seal => seal.number === 2),
      ...without('/itpStageResult.json', stage => stage.stageId === 'Two'),
    }),
  ).toMatch(/^exit 1.*there is a gap: seal 2 is missing/s);

  const pdf = archive.bytes('Three.pdf');
  const forged = Buffer.concat([pdf, Buffer.from('%more')]);
  expect(
    tampered({
      [named('Three.pdf')]: forged,
      ...edited('/file.json', json =>
        json.replace(hashOf(pdf), hashOf(forged)),
      ),
    }),
  ).toMatch(/^exit 1.*Three\.pdf fails its seal/s);

  const signatures = archive.names.filter(name => name.endsWith('.png'));
  expect(
    tampered(Object.fromEntries(signatures.map(name => [name, pdf]))),
  ).toMatch(/^exit 1.*signature .*which seal 1 covers/s);

  const cutShort = join(disk.folder, 'short.zip');
  writeFileSync(cutShort, readFileSync(archive.path).subarray(0, 9000));
  expect(verify(cutShort)).toMatch(/^exit 1.*cannot be read/);
});

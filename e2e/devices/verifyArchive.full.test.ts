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

  expect(verify(archive.path)).toMatch(
    /^exit 0.*Sealed PDFs: 3.*signed statement/s,
  );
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

  const withoutNewest = {
    [named('Three.pdf')]: null,
    ...without('/seal.json', seal => seal.number === 3),
    ...without('/itpStageResult.json', stage => stage.stageId === 'Three'),
  };
  const withManifest = change =>
    tampered({
      ...withoutNewest,
      ...edited('archive.json', json => {
        const manifest = JSON.parse(json);
        return JSON.stringify({ ...manifest, ...change(manifest) });
      }),
    });
  expect(tampered(withoutNewest)).toMatch(
    /^exit 1.*seal 3, which the server had made by then, is not here/s,
  );
  expect(withManifest(() => ({ lastSeals: null }))).toMatch(
    /^exit 2.*cannot tell whether it lacks the newest seals/s,
  );
  expect(
    withManifest(({ lastSeals }) => ({
      lastSeals: {
        ...lastSeals,
        statement: lastSeals.statement.replace(/"ends":\[.*?\]/, '"ends":[]'),
      },
    })),
  ).toMatch(/^exit 1.*statement of the last seals was altered/s);
  expect(withManifest(() => ({ projects: [], to: '2020-01-01' }))).toMatch(
    /^exit 1.*Its dates are not those.*Harbour Townhouses was exported, and is not here/s,
  );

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

async function sealedJob() {
  const admin = await site.server.newCompany();
  const job = await sampleJob(admin, STAGES);
  await signAndSeal(admin, job, 'One');
  const [{ fingerprint }] = await admin.all('seal');
  const verify = ({ path }) =>
    verifyByCommand(path, '--fingerprint', fingerprint);
  return { admin, job, verify };
}

test('an export made offline is not blamed for the files that it lists as not fetched', async () => {
  const { admin, job, verify } = await sealedJob();
  await signAndSeal(admin, job, 'Two');
  const heldId = await signAndSeal(admin, job, 'Three');
  const signal = { on: true };
  const device = await site.deviceOf(admin, {
    fetch: (...call) =>
      signal.on ? fetch(...call) : Promise.reject(new TypeError('No signal')),
  });
  await device.sync.syncNow();
  await device.files.open(heldId);
  signal.on = false;
  const said = verify(await disk.exportFrom(device));
  expect(said).toMatch(
    /^exit 2: Intact, but INCOMPLETE.* 2 sealed PDFs.*Sealed PDFs: 1.*cannot tell.*Not included: /s,
  );
  expect(said).not.toMatch(/altered|gap/);
});

test('a seal made while the export starts is in both the statement and the archive', async () => {
  const { admin, job, verify } = await sealedJob();
  const device = await site.deviceOf(admin, {
    async fetch(url, init) {
      if (url.endsWith('/archive/last-seals')) {
        await signAndSeal(admin, job, 'Two');
      }
      return fetch(url, init);
    },
  });
  expect(verify(await disk.exportFrom(device))).toMatch(
    /^exit 0.*Sealed PDFs: 2/s,
  );
});

test('the statement tells nobody of a project that they cannot read', async () => {
  const { admin, job } = await sealedJob();
  const ask = api =>
    api.post('/archive/last-seals', { projectIds: [job.projectId] });
  const limited = await site.server.newMember(admin, 'member', {
    allProjects: false,
  });
  for (const api of [limited, await site.server.newCompany()]) {
    expect(JSON.parse((await ask(api)).body.statement).projects).toEqual([]);
  }
  const subcontractor = await site.server.newMember(admin, 'subcontractor');
  expect((await ask(subcontractor)).status).toBe(403);
});

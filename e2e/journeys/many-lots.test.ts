import { stageResultId } from '@site-records/domain';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { sealOf } from '../../server/src/testing/sealing';
import { shownPdfText } from '../support/itpSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

const MEMBRANE = {
  id: 'membrane',
  title: 'Membrane',
  items: ['Substrate primed', 'Bond breakers fitted', 'Two coats applied'].map(
    (text, i) => ({ id: `${i}`, text }),
  ),
};

/** Counts each tap on a phone from now on. */
function countTaps(phone) {
  const { tap } = phone;
  const count = { taps: 0 };
  phone.tap = (...control) => {
    count.taps++;
    return tap(...control);
  };
  return count;
}

test('ten lots are inspected and signed once with no signal, one is refused, and one is then corrected', async () => {
  const api = await scene.server.api(ADMIN);
  const job = await sampleJob(api, [MEMBRANE]);
  const { projectId, templateId } = job;
  await api.update('itp', job.itpId, { withdrawn: true });
  const itpIds = [];
  for (let unit = 1; unit <= 10; unit++) {
    const location = `Unit ${unit}`;
    itpIds.push(await api.create('itp', { projectId, templateId, location }));
  }
  const phone = await scene.phone(ADMIN);
  await phone.sees('Harbour Townhouses');
  await phone.visit(`/projects/${projectId}/itps`);
  await phone.sees('Unit 1');
  await phone.setOffline(true);

  const count = countTaps(phone);
  await phone.tap(/^Unit 1\b/);
  for (let unit = 1; unit <= 10; unit++) {
    await phone.sees(`Unit ${unit} · version 1`);
    await phone.tap('Pass the rest');
    await phone.tap(unit < 10 ? 'Next lot' : /^Review 10 lots/);
  }
  await phone.tap('Sign 10 stages');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.sees('10 stages signed');
  expect(count.taps).toBeLessThanOrEqual(25);

  const stageIds = itpIds.map(id => stageResultId(id, 'membrane'));
  const first = job.signItem('membrane', { itpId: itpIds[6] });
  await api.push({ ...first, recordId: stageIds[6] });
  await phone.setOffline(false);
  await phone.sees(/did not apply.*Membrane · Unit 7\b/);
  const { seal } = await sealOf(api, stageIds[9]);
  await phone.visit(`/pdf/${seal.pdfId}?title=Membrane`);
  expect(await shownPdfText(phone)).toMatch(/One of 10\s+stages/);
  const together = (await api.all('itpStageResult')).filter(
    one => one.locked && one.signedTogether === 10,
  );
  expect(together).toHaveLength(9);

  await phone.visit(`/itps/${itpIds[0]}`);
  count.taps = 0;
  await phone.tap('Correct');
  await phone.fill('Reason', 'This bathroom has no bond breakers');
  await phone.tap('Start correction');
  await phone.tap('N/A 1.2', 'radio');
  await phone.sees('Outcome was: Pass');
  await phone.tap('Sign stage');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.sees('Locked');
  expect(count.taps).toBeLessThanOrEqual(6);
  await phone.tap(/^Correction of ITP-/);
  await phone.sees(/^Superseded by correction ITP-/);
});

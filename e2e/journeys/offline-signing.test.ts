import { sampleJob } from '../../server/src/testing/sampleJob';
import { passItems, shownPdfText, signOpenStage } from '../support/itpSteps';
import { samplePhoto } from '../support/phone';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('a stage signed offline locks at once, reaches a second device as a PDF, and survives restarts', async () => {
  const { server } = scene;
  const { projectId, itpId } = await sampleJob(await server.api(ADMIN));
  const stagePath = `/itps/${itpId}?stageId=set-out`;
  const site = await scene.phone(ADMIN, { ownBrowser: true });
  await site.sees('Harbour Townhouses');

  // The server is down too, so that nothing can come from the network.
  await server.halt();
  await site.restart(stagePath, { offline: true });
  await passItems(site, '1.1', '1.2');
  await site.tap('Add note to 1.1');
  await site.fill('Note on 1.1', 'Checked against the pegs');
  await site.tap('Add photo to 1.1');
  await site.pickFiles('Take photo', samplePhoto());
  await site.sees('Not uploaded');
  await signOpenStage(site, 'Sample Supervisor');
  await site.sees(/^PDF pending/);

  await site.restart(`/projects/${projectId}`, { offline: true });
  await site.sees(/^Offline · \d+ pending/);
  await server.resume();
  await site.setOffline(false);
  await site.sees('Synced');
  await site.visit(stagePath);
  await site.sees('Signed and sealed');
  expect(await site.text('Not uploaded').count()).toBe(0);

  await server.halt('SIGKILL');
  await server.resume();
  const office = await scene.phone(ADMIN, { ownBrowser: true });
  await office.visit(stagePath);
  await office.sees('Checked against the pegs');
  await office.tap('Open PDF');
  expect(await shownPdfText(office)).toMatch(
    /Checked against the pegs.*Sample Supervisor/,
  );

  await server.halt();
  await office.restart(stagePath, { offline: true });
  await office.tap('Open PDF');
  expect(await shownPdfText(office)).toContain('Sample Supervisor');
});

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO } from '@site-records/domain';
import { eventually } from './eventually';

const FEATURES = join(__dirname, '../../app/src/features');

/** The URL of each screen that a feature declares, such as `defects/:defectId`. */
const declaredPaths = () =>
  readdirSync(FEATURES, { recursive: true })
    .filter(name => /^\w+\/(index|\w+Feature)\.ts$/.test(name))
    .flatMap(name =>
      [
        ...readFileSync(join(FEATURES, name), 'utf8').matchAll(
          /\bpath: '([^']+)'/g,
        ),
      ].map(([, path]) => path),
    );

/** The table that a parameter names, where that is not its name less `Id`. */
const TABLE_OF = {
  conditionId: 'releaseCondition',
  entryId: 'formEntry',
  passId: 'inductionPass',
  recordId: 'delivery',
  resultId: 'testResult',
  templateId: 'itpTemplate',
  walkId: 'safetyWalk',
};

/** An address on the demo server for every screen. It throws for a screen that the demo has no record for. */
export async function everyScreen(demo) {
  const api = await demo.api(DEMO.admin);
  const { pdfId } = await eventually(async () => {
    const sealed = (await api.all('itpStageResult')).find(one => one.pdfId);
    expect(sealed).toBeDefined();
    return sealed;
  }, 60_000);
  const { records } = await api.pull();
  const all = table =>
    records.filter(one => one.table === table).map(one => one.data);
  const itp = all('itp').findLast(one => one.status === 'open');
  const stageId = itp.stages.at(-1).id;
  const { body: report } = await api.post(
    `/projects/${itp.projectId}/reports/lot-record`,
    { itpId: itp.id },
  );
  const given = {
    reportId: report.id,
    fileId: pdfId,
    itpId: itp.id,
    ncrId: all('ncr').find(one => !one.locked).id,
    projectId: itp.projectId,
    section: 'safety',
    table: 'delivery',
    version: '1',
  };
  const queries = {
    'projects/:projectId/review-and-sign': {
      templateId: itp.templateId,
      stageId,
    },
    'itps/:itpId/certificate': { stageId, covers: '' },
    'pdf/:fileId': { title: 'Pre-pour' },
  };

  function valueOf(name, path) {
    const table =
      name === 'templateId' && path.includes('form')
        ? 'formTemplate'
        : (TABLE_OF[name] ?? name.replace(/Id$/, ''));
    const value = given[name] ?? all(table)[0]?.id;
    if (!value) {
      throw new Error(`The demo has nothing for :${name} in ${path}.`);
    }
    return value;
  }

  const paths = declaredPaths();
  return paths.map(path => ({
    path,
    url: `/${path.replace(/:(\w+)/g, (_, name) => valueOf(name, path))}?${new URLSearchParams(queries[path])}`,
  }));
}

/** Waits until the page has drawn what it read. */
export async function settled(page) {
  let [before, now] = [null, ''];
  while (before !== now || now.includes('aria-label="Loading"')) {
    await page.waitForTimeout(80);
    [before, now] = [now, await page.innerHTML('body')];
  }
}

/** Goes to an address as the browser's history would, which is quicker than loading the app again. */
export async function showScreen({ page }, url) {
  await page.evaluate(
    `history.pushState(null, '', ${JSON.stringify(url)}); dispatchEvent(new PopStateEvent('popstate'))`,
  );
  await settled(page);
}

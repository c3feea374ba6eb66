import { inductionPath } from '@site-records/domain';
import { drawSheet } from '../support/sheets';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { passItems, shownPdfText, signOpenStage } from '../support/itpSteps';
import { samplePhoto } from '../support/phone';
import { pdfFile, standsAt } from '../support/recordSteps';
import { ADMIN, setScene } from '../support/scene';
import { zoneAtMidday } from '../support/zoneAtMidday';

const scene = setScene();

test("a day's work in the other screens is all in the diary, with nothing typed there", async () => {
  const api = await scene.server.api(ADMIN);
  const stages = [
    { id: 's', title: 'Pre-pour', items: [{ id: 'a', text: 'Cover' }] },
  ];
  const { projectId, itpId } = await sampleJob(api, stages);
  await api.update('project', projectId, { timeZone: zoneAtMidday() });
  await api.create('induction', { projectId, contentText: 'Wear a hard hat.' });
  const formId = await api.create('formTemplate', {
    name: 'Pre-start',
    fields: [{ label: 'Machine', kind: 'text' }],
  });
  await api.create('walkTemplate', {
    name: 'Weekly walk',
    items: stages[0].items,
  });

  const guest = await scene.phone(null, { serviceWorkers: 'block' });
  await guest.visit(inductionPath(await api.one('project', projectId)));
  await guest.fill('Full name', 'Sample Worker');
  await guest.fill('Company', 'Sample Steel');
  await guest.drawSignature();
  await guest.tap('Finish and sign in');
  await guest.sees(/Signed in at/);

  // Tall, so that the whole day is drawn at once.
  const phone = await scene.phone(ADMIN, {
    viewport: { width: 390, height: 2400 },
  });
  await phone.sees('Harbour Townhouses');
  const open = path => phone.visit(`/projects/${projectId}/${path}`);
  const pdf = pdfFile(await drawSheet('Sample'));
  async function choosePdf() {
    await phone.pickFiles('Choose PDF', pdf);
    await phone.sees('Choose another PDF');
  }
  async function addPhoto() {
    await phone.pickFiles('Choose from library', samplePhoto());
    await phone.role('button', /^Photo 1/).waitFor();
  }
  async function save(label) {
    await phone.tap(label);
    await phone.stopsSeeing(label);
  }
  async function moveDefect(label, status) {
    await phone.tap(label);
    await phone.fill('Note', 'Checked on site');
    await phone.tap(label);
    await standsAt(phone, status);
    await phone.stopsSeeing('Note');
  }

  await open('add-swms');
  await phone.fill('Activity', 'Working at heights');
  await choosePdf();
  await save('Save SWMS');

  await open('new-permit');
  await phone.fill('Kind', 'Hot work');
  await phone.fill('Valid to, date', '2090-01-31');
  await save('Save permit');

  await open('new-drawing');
  await phone.fill('Number', 'A-101');
  await phone.fill('Revision', 'C');
  await choosePdf();
  await save('Save drawing');

  await open(`fill-form/${formId}`);
  await phone.fill('Machine', 'Excavator');
  await save('Save form');

  await open('new-defect');
  await phone.fill('Title', 'Low cover');
  await addPhoto();
  await save('Save defect');
  await moveDefect('Mark ready for check', 'Ready for check');
  await moveDefect('Close defect', 'Closed');
  await moveDefect('Reopen', 'Open');

  await phone.visit(`/itps/${itpId}`);
  await passItems(phone, '1.1');
  await signOpenStage(phone);

  await open('new-rfi');
  await phone.fill('Question', 'Which lintel goes over D4?');
  await phone.fill('Required by', '2090-01-31');
  await save('Save RFI');

  await open('in/safety');
  await phone.tap(/^Safety walks/);
  await phone.tap('Start walk');
  await phone.tap(/^Weekly walk/);
  await passItems(phone, '1');
  await phone.tap('Sign walk');
  await phone.drawSignature();
  await save('Sign and lock');

  await open('');
  const quickly = async action => {
    await phone.tap('Quick add');
    await phone.tap(action);
  };
  await quickly('Add photos');
  await addPhoto();
  await save('Save photos');
  await quickly('Log delivery');
  await phone.fill('Supplier', 'Sample Concrete');
  await save('Save delivery');
  await quickly('New observation');
  await phone.choose('Type', 'Positive');
  await phone.fill('Note', 'Tidy laydown area');
  await save('Save observation');
  await phone.tap('Back');
  await quickly('Report incident');
  await phone.choose('Type', 'Near miss');
  await phone.fill('Description', 'A plank fell.');
  await save('Save incident');

  await phone.visit('/diary');
  await phone.sees('Incident: Near miss');
  const entries = await phone.testId('diary entry').allTextContents();
  const byAdmin = words => `${words}.*Sample Admin`;
  const expected = [
    'Inducted: Sample Worker',
    'Signed in: Sample Worker',
    ...[
      'SWMS issued',
      'Permit requested',
      'Drawing issued: A-101 rev C',
      'Form filled in',
      'Defect raised',
      'Defect ready for check',
      'Defect closed',
      'Defect reopened',
      'Pre-pour signed',
      'ITP complete',
      'RFI raised',
      'Safety walk',
      '1 photo',
      'Delivery: Sample Concrete',
      'Positive observation',
      'Incident: Near miss',
    ].map(byAdmin),
  ];
  expect(entries).toHaveLength(expected.length);
  expect(entries).toEqual(
    expect.arrayContaining(
      expected.map(words =>
        expect.stringMatching(`^\\d+:\\d\\d [ap]m${words}`),
      ),
    ),
  );
  await phone.role('button', 'Workforce: 1 from sign-ins').waitFor();
  await phone
    .testId('diary entry')
    .filter({ hasText: 'Defect raised' })
    .locator('img')
    .waitFor();

  await phone.tap('PDF: Pre-pour signed');
  expect(await shownPdfText(phone)).toContain('Slab on ground');
  await phone.tap('Back');
  for (const [index, entry] of entries.entries()) {
    await phone
      .testId('diary entry')
      .nth(index)
      .getByRole('button')
      .first()
      .click();
    await phone.tap('Back').catch(() => {
      throw new Error(`“${entry}” opened no record.`);
    });
  }
}, 300_000);

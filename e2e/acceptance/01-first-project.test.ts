import { setScene } from '../support/scene';

const scene = setScene();

test('a new user signs in, creates a company and a project, and sees zero counts', async () => {
  const phone = await scene.phone('new@example.com');
  await phone.fill('Company name', 'Sample Builders');
  await phone.fill('Your name', 'Sample Admin');
  await phone.tap('Create company');

  await phone.sees('No projects yet');
  await phone.tap('Create project');
  await phone.fill('Project name', 'Harbour Townhouses');
  await phone.fill('Site address', '12 Example St, Newcastle');
  await phone.fill('Start date', '2027-01-04');
  await phone.tap('Create project');

  await phone.sees('Harbour Townhouses');
  expect(await phone.testId('Open defects').textContent()).toBe(
    '0Open defects',
  );
  expect(await phone.testId('Open ITPs').textContent()).toBe('0Open ITPs');

  await phone.tap(/Harbour Townhouses/);
  await phone.sees('Synced');
  const api = await scene.server.api('new@example.com');
  expect(await api.all('project')).toMatchObject([
    {
      name: 'Harbour Townhouses',
      startDate: '2027-01-04',
      timeZone: 'Australia/Sydney',
    },
  ]);
});

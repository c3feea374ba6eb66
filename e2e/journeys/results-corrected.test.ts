import { DEMO } from '@site-records/domain';
import { setScene } from '../support/scene';

const scene = setScene('demo');

test('in the demo, a sealed result is corrected by signing another, and a colleague approves an NCR', async () => {
  const api = await scene.server.api(DEMO.admin);
  const result = (await api.all('testResult')).find(one => one.reading === 24);
  const ncr = (await api.all('ncr')).find(one => one.status === 'open');
  const phone = await scene.phone(DEMO.admin);
  await phone.sees('Harbour Townhouses');

  await phone.visit(`/results/${result.id}`);
  await phone.tap('Correct');
  await phone.fill('7-day strength · Truck 1, Docket 44101', '25 MPa');
  await phone.tap('Sign correction');
  await phone.sees('Reason for the correction is required');
  await phone.fill('Reason for the correction', 'Misread');
  await phone.tap('Sign correction');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.tap(/^Supersedes the result signed by/);
  await phone.sees('Superseded. Pass: 24 MPa');

  await phone.visit(`/ncrs/${ncr.id}`);
  await phone.tap('Approve or refuse');
  await phone.drawSignature();
  await phone.tap('Sign and approve');
  await phone.sees('Approved by Sample Admin');
  await phone.sees('Add action and evidence');
});

import { giveNotice } from '../../app/src/features/itp/application/requests';
import { checkSealedPdf } from '../../server/src/pdf/signature/checkSealedPdf';
import { sealOf } from '../../server/src/testing/sealing';
import { eventually } from '../support/eventually';
import { ncrOn, raiseNcrOn } from '../support/laboratory';
import { linkIn, openLink } from '../support/linkHolder';
import { ENGINEER, setReleaseSite } from '../support/releaseSite';

const site = setReleaseSite();

/** An NCR on a failed item, and the link that asks for its approval. */
async function asked() {
  await site.work().record({ itemId: 'cover', outcome: 'fail', reading: 22 });
  await site.work().record({ itemId: 'sleeves', note: 'Not for the engineer' });
  const ncr = await raiseNcrOn(site.work(), 'cover', 'use_as_is');
  await giveNotice(site.device, [{ itpId: site.itpId, ncrId: ncr.id }], {
    party: 'Engineer',
    name: 'Sample Engineer',
    email: ENGINEER,
  });
  return { ncr, link: linkIn(await site.mail()) };
}

test('an engineer refuses, is shown what changed, and approves with conditions that outlast the NCR', async () => {
  const { ncr, link } = await asked();
  const first = await openLink(link);
  expect(first.text).toMatch(
    /Cover to top steel · 22 mm.*A batching fault.*Use as is/,
  );
  expect(first.text).not.toContain('Not for the engineer');
  await first.answer('refuse', 'Too little cover to leave');
  await site.sync();
  expect(await ncr.seen()).toMatchObject({
    status: 'open',
    decisions: [{ by: null, approved: false }],
  });
  await expect(
    ncr.change({ withdrawn: true, withdrawnReason: 'They said no' }),
  ).rejects.toThrow('cannot be withdrawn');

  const stale = await openLink(link);
  await ncr.change({ disposition: 'repair', proposal: 'Coat the slab' });
  await site.sync();
  const again = await stale.answer('release');
  expect(again.status).toBe(409);
  await again.answer('conditions', 'Use the epoxy system');
  await site.sync();
  expect((await site.requests())[0].releasedAt).not.toBeNull();

  await ncr.close();
  await site.sync();
  expect(await site.outstanding()).toBe('1 condition open');
  const { sealed } = checkSealedPdf((await sealOf(site.admin, ncr.id)).pdf);
  expect(sealed.notices).toEqual([]);
  expect(sealed.context.decisions).toMatchObject([
    { approved: false, stands: false },
    {
      approved: true,
      stands: true,
      how: `By a link that the server mailed to ${ENGINEER}`,
    },
  ]);
  await eventually(() =>
    expect(site.smtp.mailsTo(ENGINEER).at(-1).raw).toContain('application/pdf'),
  );
});

test('an NCR that was approved by link and closed after the backup comes back whole, with its number', async () => {
  const lose = await site.server.backUp();
  const { ncr, link } = await asked();
  await site.answer(link, 'release');
  await site.sync();
  await ncr.close();
  await site.sync();
  const { seal } = await sealOf(site.admin, ncr.id);
  await site.sync();
  await site.device.files.open(seal.pdfId);

  await site.restore(lose);
  await eventually(async () => {
    await site.sync();
    expect(await site.admin.one('ncr', ncr.id)).toMatchObject({
      number: 1,
      status: 'closed',
      pdfId: seal.pdfId,
      decisions: [{ by: null, link: { mailedTo: ENGINEER } }],
    });
  }, 30_000);
  expect((await ncrOn(site.device, ncr.id).seen()).locked).toBe(true);
  expect(await site.outstanding()).toBe('');
});

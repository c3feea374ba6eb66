import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';
import { scratchFolders } from '../../../../../e2e/support/cli';
import { output, pageTexts } from '../../../../../e2e/support/pdfTools';
import { madeReport, otherPdf } from '../../../testing/reports';
import { photoBytes } from '../../../testing/sampleJob';
import { plainStages, sealingJob } from '../../../testing/sealing';
import { testServer } from '../../../testing/testServer';

const folder = scratchFolders();

let server, admin;

beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
});
afterAll(() => server.stop());

/** The lot record of a lot with these attachments, by title. */
async function recordWith(attachments) {
  const { projectId, itpId, upload } = await sealingJob(admin, plainStages(1));
  for (const [title, bytes] of Object.entries(attachments)) {
    const kind = title.endsWith('photo') ? 'photo' : 'pdf';
    const fileId = bytes ? await upload(kind, bytes) : crypto.randomUUID();
    await admin.create('itpAttachment', {
      projectId,
      itpId,
      title,
      kind,
      fileId,
    });
  }
  const dir = folder();
  const report = await madeReport(admin, dir, projectId, 'lot-record', {
    itpId,
  });
  await output('qpdf', ['--check', report.path]);
  await output('pdfdetach', ['-saveall', '-o', dir, report.path]);
  const { reference } = await admin.one('itp', itpId);
  const embedded = title =>
    readFileSync(join(dir, `${reference} ${title}.pdf`));
  return { ...report, pages: await pageTexts(report.path), embedded };
}

async function throughQpdf(bytes, ...args) {
  const path = join(folder(), 'other.pdf');
  writeFileSync(path, await bytes);
  await output('qpdf', [path, '--replace-input', ...args]);
  return readFileSync(path);
}

const written = (pdf, data, stream) => {
  const reference = pdf.ref(data);
  reference.end(stream);
  return reference;
};

const text = words => Object(words);

/** A stamp or filled field, which only its appearance shows. */
function mark(pdf, words, more) {
  const font = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
  const look = written(
    pdf,
    {
      Subtype: 'Form',
      BBox: [0, 0, 200, 20],
      Resources: { Font: { F: font } },
    },
    Buffer.from(`BT /F 12 Tf 2 5 Td (${words}) Tj ET`),
  );
  const y = 300 + 30 * pdf.page.annotations.length;
  pdf.page.annotations.push(
    written(pdf, {
      Type: 'Annot',
      Rect: [100, y, 300, y + 20],
      AP: { N: look },
      ...more,
    }),
  );
}

test('PDFs as other programs save them are bound in, with their stamps and filled fields, and photos get a page', async () => {
  const { pages, warnings } = await recordWith({
    Plain: otherPdf('Slump 80 mm', pdf =>
      pdf.addPage({ size: 'A3', layout: 'landscape' }).text('Sheet two'),
    ),
    Packed: throughQpdf(
      otherPdf('Density 98%'),
      '--object-streams=generate',
      '--linearize',
      '--rotate=90',
    ),
    'No editing': throughQpdf(
      otherPdf('Cores 36 MPa'),
      '--encrypt',
      '',
      'owner',
      '256',
      '--modify=none',
      '--',
    ),
    Stamped: otherPdf('Mix design', pdf => {
      mark(pdf, 'Approved for use', { Subtype: 'Stamp' });
      mark(pdf, 'Batch 417', { Subtype: 'Widget', FT: 'Tx' });
      mark(pdf, 'Not on show', { Subtype: 'Stamp', F: 2 });
    }),
    'Docket photo': photoBytes(),
  });
  expect(warnings).toEqual([]);
  expect(pages.slice(1)).toEqual([
    expect.stringMatching(/Slump 80 mm.*Copy of Plain.*Page 2/),
    expect.stringContaining('Sheet two'),
    expect.stringContaining('Density 98%'),
    expect.stringContaining('Cores 36 MPa'),
    expect.stringMatching(/Mix design Approved for use Batch 417 Copy of/),
    expect.stringContaining('Docket photo'),
  ]);
});

test('nothing that a bound PDF holds can run', async () => {
  const script = () => ({ S: 'JavaScript', JS: text('app.alert(1)') });
  const { path, pages } = await recordWith({
    Active: otherPdf('Test certificate', pdf => {
      pdf.addNamedJavaScript('start', 'app.alert(1)');
      pdf.link(0, 0, 100, 100, 'https://example.com/elsewhere');
      pdf.page.dictionary.data.AA = { O: script() };
      mark(pdf, 'Press', {
        Subtype: 'Widget',
        A: { S: 'Launch', F: text('calc.exe') },
        AA: { Fo: script() },
      });
      pdf.page.xobjects.Outer = written(
        pdf,
        {
          Subtype: 'Form',
          BBox: [0, 0, 1, 1],
          AA: script(),
          Ref: { F: text('calc.exe') },
          Back: pdf.page.dictionary,
          Other: script(),
        },
        Buffer.from(' '),
      );
      pdf.page.xobjects.Program = written(
        pdf,
        { Subtype: 'PS' },
        Buffer.from('(app.alert) run'),
      );
      pdf.page.fonts.Odd = {
        Type: 'Font',
        FontMatrix: [1, 0, 0, 1, 0, text('app.alert(1)')],
      };
    }),
  });
  expect(pages[1]).toContain('Test certificate');
  const objects = await output('qpdf', ['--json', '--json-key=qpdf', path]);
  expect(objects).not.toMatch(
    /JavaScript|Launch|OpenAction|"\/(AA|JS|PS|URI)"|app\.alert|calc\.exe|example\.com/,
  );
});

test('an attachment that cannot be bound in is listed as such and embedded, and the report is still made', async () => {
  const unbindable = {
    Garbled: Buffer.from('%PDF-1.7\nnot a page in it\nstartxref\n9\n%%EOF\n'),
    Layered: await otherPdf('Void', pdf => {
      const layer = written(pdf, { Type: 'OCG', Name: text('Draft') });
      pdf._root.data.OCProperties = { OCGs: [layer], D: { OFF: [layer] } };
    }),
    Endless: await otherPdf('Small until it is unpacked', pdf => {
      const twice = deflateSync(deflateSync(Buffer.alloc(2 ** 27, ' ')));
      const part = written(
        pdf,
        { Filter: ['FlateDecode', 'FlateDecode'] },
        twice,
      );
      pdf.page.dictionary.data.Contents = Array(16).fill(part);
    }),
  };
  const noted = await otherPdf('Survey', pdf =>
    pdf.note(9, 9, 9, 9, 'Recheck grid B'),
  );
  const { pages, embedded, warnings } = await recordWith({
    ...unbindable,
    Noted: noted,
    Late: null,
  });
  for (const [title, bytes] of Object.entries(unbindable)) {
    expect(pages[0]).toContain(
      `${title} Could not be bound in, so it is embedded`,
    );
    expect(embedded(title).equals(bytes)).toBe(true);
  }
  expect(pages[0]).toContain('Noted Bound in, and embedded');
  expect(embedded('Noted').equals(noted)).toBe(true);
  expect(pages[0]).toContain(
    'Late Not included: it has not reached the server',
  );
  expect(warnings).toEqual([expect.stringContaining('Late. Not included')]);
}, 60_000);

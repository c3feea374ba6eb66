import Papa from 'papaparse';
import * as domain from '@site-records/domain';
import { archiveOf } from './archiveOf';

const { RECORD_TYPES, fileType, newId, formatAtSite } = domain;
const ZONE = 'Australia/Perth';

/** One record of every type, made from its declaration, with every field filled and no two values alike. */
function oneOfEach() {
  const ids = Object.fromEntries(RECORD_TYPES.map(t => [t.table, newId()]));
  const head = id => ({
    id,
    companyId: ids.company,
    createdBy: ids.member,
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  const files = [];
  let n = 0;

  /** The value, having noted in `seen` the cell that should show it. */
  function valueOf(name, { is: { shape, many, secret } }, seen) {
    const shown = (value, cell = String(value)) => {
      seen.push({ name, cell, secret });
      return many ? [value] : value;
    };
    n++;
    switch (shape.kind) {
      case 'group': {
        const group = valuesOf(shape.fields, seen);
        return many ? [group] : group;
      }
      case 'ref':
        return shown(ids[shape.table]);
      case 'file': {
        const [kind] = shape.fileKinds;
        const file = { ...head(newId()), projectId: ids.project, kind };
        files.push({
          ...file,
          size: 1,
          sha256: 'a'.repeat(64),
          uploaded: true,
        });
        return shown(file.id);
      }
      case 'choice':
        return shown(...Object.entries(shape.choices)[0]);
      case 'flag':
        return shown(true, 'Yes');
      case 'number':
        return shown(n);
      case 'date':
        return shown(domain.addDays('2027-01-01', n));
      case 'instant': {
        const at = new Date(Date.UTC(2027, 0, 1, n)).toISOString();
        return shown(at, formatAtSite(at, ZONE, 'YYYY-MM-DD HH:mm:ss'));
      }
      default:
        return shown(name === 'timeZone' ? ZONE : `café ${name} ${n}!`);
    }
  }
  const valuesOf = (fields, seen) =>
    Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [
        name,
        valueOf(name, field, seen),
      ]),
    );

  const made = RECORD_TYPES.map(type => {
    const seen = [];
    const record = { ...valuesOf(type.fields, seen), ...head(ids[type.table]) };
    return { type, record, seen };
  });
  const all = [...made, ...files.map(record => ({ type: fileType, record }))];
  return { made, files, all };
}

const { made, files, all } = oneOfEach();
const member = made.find(one => one.type === domain.memberType).record;
const request = { timeZone: ZONE, exportedAt: '2026-01-01T00:00:00.000Z' };
const built = archiveOf(all, request);

test('every record type that the domain declares is among those archived', () => {
  const declared = Object.values(domain).filter(one => one?.schemas?.create);
  expect(declared.map(type => type.table).sort()).toEqual(
    RECORD_TYPES.map(type => type.table).sort(),
  );
});

test.each(made.map(one => [one.type.table, one]))(
  'each field of a %s is in its sheets and its JSON',
  async (table, { type, record, seen }) => {
    const { documents } = await built;
    const having = ending =>
      [...documents].flatMap(([path, text]) =>
        path.endsWith(ending) ? [text] : [],
      );
    const cells = having('.csv')
      .flatMap(text => Papa.parse(text).data)
      .filter(row => row[1] === record.id)
      .flat();
    const open = seen.filter(one => !one.secret);
    expect(open.filter(({ cell }) => !cells.includes(cell))).toEqual([]);

    expect(cells).toContain(domain.memberName(member));

    const json = having(`/Data/${table}.json`).flatMap(JSON.parse);
    expect(json).toContainEqual(
      Object.fromEntries(
        Object.entries(record).filter(([key]) => !type.fields[key]?.is.secret),
      ),
    );
  },
);

test('every file has a path, which the index links to', async () => {
  const { files: placed, documents } = await built;
  const links = [...documents.get('index.html').matchAll(/href="([^"]+)"/g)];
  const linked = links.map(([, href]) => decodeURIComponent(href));
  const pathOf = id => placed.find(file => file.id === id)?.path;
  expect(files.length).toBeGreaterThan(10);
  expect(files.filter(({ id }) => !linked.includes(pathOf(id)))).toEqual([]);
});

test('codes that let someone in are nowhere in it', async () => {
  const text = [...(await built).documents.values()].join();
  // A small number turns up anywhere by chance.
  const secrets = made
    .flatMap(one => one.seen)
    .filter(one => one.secret && !/^\d+$/.test(one.cell));
  expect(secrets.map(one => one.name)).toContain('inductionCode');
  expect(secrets.filter(({ cell }) => text.includes(cell))).toEqual([]);
});

test('an archive is the same in whatever order its records are read', async () => {
  expect(await archiveOf([...all].reverse(), request)).toEqual(await built);
});

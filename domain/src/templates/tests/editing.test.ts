import {
  editedStage,
  STARTER_TEMPLATES,
  templateChanges,
  tidyWording,
  withItemPoints,
  withParty,
} from '..';
import { checked } from '../../records';
import { itpTemplateType } from '../../itp';

const slab = () => STARTER_TEMPLATES.find(one => one.key === 'slab').wording();

const ENGINEER = 'Engineer or certifier';
const prePour = ({ stages: [, { holdPoint, countersigners }] }) => ({
  holdPoint,
  countersigners,
});

test.each(STARTER_TEMPLATES)(
  'the $name starter has parties, and is stored as it is written',
  ({ wording }) => {
    const written = wording();
    expect(written.parties.filter(party => party.us)).toHaveLength(1);
    expect(checked(itpTemplateType.schemas.create, written)).toMatchObject(
      written,
    );
    expect(tidyWording(written)).toStrictEqual(written);
  },
);

test('who countersigns follows a party’s name and role, and goes with it', () => {
  const change = party => prePour(withParty(slab(), ENGINEER, party));
  const outside = { name: 'Sample Consulting', us: false, doesWork: false };
  expect(prePour(slab()).countersigners).toEqual([ENGINEER]);
  expect(change(outside).countersigners).toEqual(['Sample Consulting']);
  expect(change({ ...outside, us: true }).countersigners).toEqual(['Builder']);
  expect(change(null)).toEqual({ holdPoint: true, countersigners: [] });
});

test('a stage stops being a hold point when its last H comes off', () => {
  const { stages, parties } = slab();
  const edited = editedStage(stages[1], parties, own => ({
    ...own,
    items: own.items.map(item => withItemPoints(item, [])),
  }));
  expect(edited).toMatchObject({ holdPoint: false, countersigners: [] });
});

test('a version lists what it changed of the plan, its points and its tables', () => {
  const old = slab();
  const next = structuredClone({ ...old, ...withParty(old, ENGINEER, null) });
  const trucks = next.stages[2].items.find(item => item.table);
  trucks.table.columns[4].max = 95;
  trucks.table.columns.pop();
  trucks.frequency = 'Each load';
  expect(
    templateChanges(old, {
      ...next,
      revision: 'B',
      details: old.details.slice(1),
    }),
  ).toEqual([
    'The revision is now “B”',
    'Removed the party “Engineer or certifier”',
    'Removed the lot detail “Drawing and revision”',
    'Pre-pour: countersigned by nobody',
    'Pre-pour: changed the points (now Builder: Hold; was Builder: Hold; Engineer or certifier: Hold) of “Penetrations and cast-in items fixed”',
    'Pour: changed the frequency, table (changed “Slump”, removed “Docket photo”) of “Each truck”',
  ]);
});

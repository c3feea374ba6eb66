import { firstLocationId, LocationPlan, LocationTree, readLocations } from '..';
import { newId } from '../../records';

const read = text => readLocations(text).map(path => path.join('|'));

describe('typed and pasted locations', () => {
  it.each([
    ['Unit 1-3', ['Unit 1', 'Unit 2', 'Unit 3']],
    ['Unit 1/2', ['Unit 1/2']],
    ['"Grid 1-4, east"', ['Grid 1-4, east']],
    [
      'Blocks A-B / Unit 1, 2',
      [
        'Block A',
        'Block B',
        'Block A|Unit 1',
        'Block A|Unit 2',
        'Block B|Unit 1',
        'Block B|Unit 2',
      ],
    ],
    [
      '\ufeffBlock A\tL1\t101\r\n\t\t102\r\n\tL2\t201\r\n\r\nblock  a\tL2\t202\t\r\n',
      [
        'Block A',
        'Block A|L1',
        'Block A|L1|101',
        'Block A|L1|102',
        'Block A|L2',
        'Block A|L2|201',
        'Block A|L2|202',
      ],
    ],
    [
      'House\n  Ground\n    Bath\n  Upper\n Shed',
      ['House', 'House|Ground', 'House|Ground|Bath', 'House|Upper', 'Shed'],
    ],
    ['CH 100-200', ['CH 100-200']],
    ['CH 0-250 every 100', ['CH 0–100', 'CH 100–200', 'CH 200–250']],
    ['Ch 0+900 to 1+100 by 100 m', ['Ch 0+900–1+000', 'Ch 1+000–1+100']],
    ['CH 1,000-1,040 every 20', ['CH 1000–1020', 'CH 1020–1040']],
    ['km 0-0.3 every 0.1', ['km 0–0.1', 'km 0.1–0.2', 'km 0.2–0.3']],
    [' \n\t\n > ', []],
  ])('%j', (text, paths) => expect(read(text)).toEqual(paths));

  it.each([
    ['Unit 9-2', /runs backwards/],
    ['CH 500-0 every 50', /lower chainage first/],
    ['CH 0-99999999 every 1', /2,000/],
    ['Level 1-400 / Unit 1-400', /2,000/],
    ['1\t2\t3\t4\t5\t6\t7\t8\t9', /line of its own/],
  ])('refuses %j', (text, message) =>
    expect(() => readLocations(text)).toThrow(message),
  );
});

describe('a tree', () => {
  const projectId = newId();
  const plan = (text, held = []) => {
    const planned = new LocationPlan(new LocationTree(held), projectId);
    readLocations(text).forEach(path => planned.path(path));
    return planned.added;
  };

  it('lists each location after its parent, with Unit 2 before Unit 10', () => {
    const tree = new LocationTree(plan('B / Unit 10, 2\nA').reverse());
    expect(tree.all.map(one => one.fullName)).toEqual([
      'A',
      'B',
      'B · Unit 2',
      'B · Unit 10',
    ]);
    expect(tree.within(tree.find('b').id)).toEqual(tree.all.slice(1));
  });

  it('finds a name only where it can mean one location', () => {
    const tree = new LocationTree(plan('Block A-B / Unit 1\nBlock B / Unit 2'));
    expect(tree.find('unit  2').fullName).toBe('Block B · Unit 2');
    expect(tree.find('Unit 1')).toBeUndefined();
    expect(tree.find('block a / unit 1').fullName).toBe('Block A · Unit 1');
  });

  it('never gives a new location the id of one that was renamed', () => {
    const [first] = plan('Unit 1');
    expect(first.id).toBe(firstLocationId(projectId, 'unit 1'));
    const held = [{ ...first, name: 'Unit 9' }];
    expect(plan('Unit 1', held)[0].id).not.toBe(first.id);
    expect(plan('Unit 1', held)).toEqual(plan('Unit 1', held));
  });

  it('reads back its own full names as the same tree, and adds nothing twice', () => {
    let seed = 7;
    const pick = from =>
      from[(seed = (seed * 48271) % 2147483647) % from.length];
    const words = ['Block A-C', 'Unit 1-3', 'unit 2', 'Café', 'CH 0-40 by 20'];
    for (let round = 0; round < 100; round++) {
      const line = () =>
        Array.from({ length: pick([1, 2, 3]) }, () => pick(words)).join(
          pick([' / ', ' > ', '\t']),
        );
      const text = [line(), line(), line()].join('\n');
      const added = plan(text);
      const { all } = new LocationTree(added);
      expect(all).toHaveLength(added.length);
      expect(plan(text, added)).toEqual([]);
      expect(plan(all.map(one => one.fullName).join('\n'), added)).toEqual([]);
    }
  });
});

import type { ProjectNames } from '../labour/spelling';
import { stillThere, type Crew, type Plant } from './resources';
import type { SiteDay } from './siteDay';

/** Each row that is on the day stands for one earlier row: itself, or else one of its name. */
function notAmong<Row extends Crew | Plant>(
  earlier: readonly Row[],
  present: readonly Row[],
  keyOf: (row: Row) => string,
): Row[] {
  const lacks = (rows: readonly Row[]) => (row: Row) =>
    !rows.some(({ id }) => id === row.id);
  const names = present.filter(lacks(earlier)).map(keyOf);
  return earlier.filter(lacks(present)).filter(row => {
    const place = names.indexOf(keyOf(row));
    names.splice(place, Number(place >= 0));
    return place < 0;
  });
}

/** Those of an earlier day's crews and plant that would not be counted twice on this one, and the names of the rest. */
export function resourcesToCopy(
  { crews = [], plant = [] }: { crews?: Crew[]; plant?: Plant[] },
  { written, register }: Pick<SiteDay, 'written' | 'register'>,
  names: ProjectNames,
) {
  const signedIn = register.companies.map(one => names.firms.key(one.company));
  const wanted = {
    crews: notAmong(crews, stillThere(written?.crews), crew =>
      names.firms.key(crew.company),
    ).filter(crew => !signedIn.includes(names.firms.key(crew.company))),
    plant: notAmong(plant, stillThere(written?.plant), item =>
      names.plant.key(item.name),
    ),
  };
  const already = [
    ...crews.filter(one => !wanted.crews.includes(one)).map(one => one.company),
    ...plant.filter(one => !wanted.plant.includes(one)).map(one => one.name),
  ];
  return { ...wanted, already };
}

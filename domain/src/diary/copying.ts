import { looseName } from '../safety';
import { stillThere, type Crew, type Plant } from './resources';
import type { SiteDay } from './siteDay';

/** Each row that is on the day stands for one earlier row: itself, or else one of its name. */
function notAmong<Row extends Crew | Plant>(
  earlier: readonly Row[],
  present: readonly Row[],
  nameOf: (row: Row) => string,
): Row[] {
  const lacks = (rows: readonly Row[]) => (row: Row) =>
    !rows.some(({ id }) => id === row.id);
  const names = present
    .filter(lacks(earlier))
    .map(row => looseName(nameOf(row)));
  return earlier.filter(lacks(present)).filter(row => {
    const place = names.indexOf(looseName(nameOf(row)));
    names.splice(place, Number(place >= 0));
    return place < 0;
  });
}

/** Those of an earlier day's crews and plant that would not be counted twice on this one, and the names of the rest. */
export function resourcesToCopy(
  { crews = [], plant = [] }: { crews?: Crew[]; plant?: Plant[] },
  { written, register }: Pick<SiteDay, 'written' | 'register'>,
) {
  const signedIn = register.companies.map(one => looseName(one.company));
  const wanted = {
    crews: notAmong(
      crews,
      stillThere(written?.crews),
      crew => crew.company,
    ).filter(crew => !signedIn.includes(looseName(crew.company))),
    plant: notAmong(plant, stillThere(written?.plant), item => item.name),
  };
  const already = [
    ...crews.filter(one => !wanted.crews.includes(one)).map(one => one.company),
    ...plant.filter(one => !wanted.plant.includes(one)).map(one => one.name),
  ];
  return { ...wanted, already };
}

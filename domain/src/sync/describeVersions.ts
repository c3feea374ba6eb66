import {
  declaredAt,
  differences,
  dotted,
  isBag,
  type Bag,
  type Difference,
  type Fields,
} from '../records';
import type { ValueWording } from './describeValues';

const MOST_LINES = 8;

/** What each version has to say of one difference, if anything. */
async function saidOf(
  wording: ValueWording,
  fields: Fields,
  difference: Difference,
): Promise<[string?, string?]> {
  const { path, was, now } = difference;
  const declared = declaredAt(fields, path);
  if (!declared) {
    return [];
  }
  const { label, many, shape } = declared.is;
  if (many && shape.kind === 'group') {
    if (!isBag(was ?? now)) {
      return [undefined, `${label} in another order`];
    }
    const row = (await wording.ofListed(declared, was ?? now)).lines.join();
    return was
      ? [`Has ${row}`, `Lacks ${row}`]
      : [`Lacks ${row}`, `Has ${row}`];
  }
  const line = async (value: unknown) => {
    const { lines } = await wording.ofValue(declared, value);
    const isCaption = difference.of === now;
    const title = dotted(!isCaption && wording.ownerOf(difference), label);
    return `${title}: ${lines.join(', ')}`;
  };
  return [await line(was), await line(now)];
}

/** Two versions of something long, such as a template's stages, each as a short list of where it differs from the other. */
export async function describeVersions(
  wording: ValueWording,
  fields: Fields,
  first: Bag,
  second: Bag,
) {
  const all = differences(fields, first, second);
  const said = await Promise.all(
    all.slice(0, MOST_LINES).map(one => saidOf(wording, fields, one)),
  );
  const more = all.length - said.length;
  const linesOf = (side: 0 | 1) => ({
    lines: [
      ...said.flatMap(pair => pair[side] ?? []),
      ...(more > 0 ? [`And ${more} more`] : []),
    ],
    photoIds: [],
  });
  return [linesOf(0), linesOf(1)] as const;
}

/** "1 photo", "3 photos". */
export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** Joins the parts that have something to say: "Slab on ground · Lot 4". */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

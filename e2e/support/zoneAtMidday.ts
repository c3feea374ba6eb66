/** A zone in which it is about midday, so that a test never runs past the site's midnight. */
export function zoneAtMidday() {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

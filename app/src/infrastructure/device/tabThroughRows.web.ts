const CONTROLS = 'a[href], button, input, textarea, [tabindex]';

const rowOf = (control?: Element) => control?.closest('[data-testid=list-row]');

const topOf = (control: Element) =>
  rowOf(control)?.getBoundingClientRect().top ?? 0;

/** A long list reuses its cells, so their order in the page is not the order on screen. Tab must follow the screen's. */
export function tabThroughRows(event: KeyboardEvent): void {
  if (event.key !== 'Tab') {
    return;
  }
  const controls = [...document.querySelectorAll<HTMLElement>(CONTROLS)].filter(
    one =>
      one.tabIndex >= 0 &&
      !one.matches(':disabled') &&
      one.getClientRects().length > 0,
  );
  const listed = controls.filter(rowOf).sort((a, b) => topOf(a) - topOf(b));
  const inOrder = controls.map(one => (rowOf(one) ? listed.shift() : one));
  const at = inOrder.findIndex(one => one === event.target);
  const next = inOrder[at + (event.shiftKey ? -1 : 1)];
  if (at >= 0 && next && (rowOf(inOrder[at]) ?? rowOf(next))) {
    event.preventDefault();
    next.focus();
  }
}

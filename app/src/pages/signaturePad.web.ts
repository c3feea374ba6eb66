import { mountInkPad } from '../components/media/mountInkPad.web';

/** Makes a public page's `.pad` take a signature, and scrolls to the form's first error. */
export function mountPagePad(box: Element) {
  const signature = box.querySelector('input')!;
  const pad = mountInkPad(
    box.querySelector('canvas')!,
    { ink: 'black', paper: 'white' },
    { onBegin() {}, onEnd: png => (signature.value = png ?? '') },
  );
  box.querySelector('button')!.addEventListener('click', () => {
    pad.clear();
    box.querySelector('img')?.remove();
    signature.value = '';
  });
  document.querySelector('.error')?.scrollIntoView({ block: 'center' });
}

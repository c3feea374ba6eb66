// The only script of the server's induction form. It is built apart from the app.
import { mountInkPad } from '../components/media/mountInkPad.web';

const box = document.querySelector('.pad')!;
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

// The only script of the page where an outside party answers. It is built apart from the app.
import { mountPagePad } from './signaturePad.web';

const { opened } =
  document.querySelector<HTMLElement>('[data-opened]')!.dataset;
const untouched = new AbortController();
for (const name of ['pointerdown', 'keydown', 'wheel']) {
  addEventListener(
    name,
    () => {
      untouched.abort();
      navigator.sendBeacon(opened!);
    },
    { signal: untouched.signal },
  );
}

const form = document.querySelector('form');
if (form) {
  const note = form.querySelector('textarea')!;
  const followDecision = () => {
    const chosen = form.querySelector<HTMLInputElement>(':checked');
    const plain = chosen?.value === 'release';
    note.required = !plain;
    note.parentElement!.hidden = plain && !note.value;
    form.querySelector('#send')!.textContent =
      chosen?.dataset.button ?? 'Sign and send';
  };
  form.addEventListener('change', followDecision);
  addEventListener('pageshow', followDecision);
  followDecision();
  mountPagePad(form.querySelector('.pad')!);
}

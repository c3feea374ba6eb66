// The only script of the server's induction form. It is built apart from the app.
import { mountPagePad } from './signaturePad.web';

mountPagePad(document.querySelector('.pad')!);

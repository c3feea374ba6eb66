import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let working = 0;
let asked: Promise<void> = Promise.resolve();

/** In turn, since a browser grants its lock late. A refusal must not stop the work: a browser may have no lock, and Android no activity. */
function ask(change: () => Promise<void>) {
  asked = asked.then(change).catch(() => {});
}

/** All work shares one tag. On Android, a tag that failed to clear would stop every other from taking effect. */
export async function whileAwake<T>(work: () => Promise<T>): Promise<T> {
  if (working++ === 0) {
    ask(() => activateKeepAwakeAsync());
  }
  try {
    return await work();
  } finally {
    if (--working === 0) {
      ask(() => deactivateKeepAwake());
    }
  }
}

/** A device's `fetch`, with a switch. `instead` may answer a request in the server's place. */
export function signalSwitch() {
  const signal = {
    on: true,
    instead: (_url, _init) => undefined,
    /** Each request, as "PUT /blobs". */
    requests: [],
    async fetch(url, init) {
      if (!signal.on) {
        throw new Error('No signal');
      }
      const [route] = /^\/(sync\/)?\w+/.exec(new URL(url).pathname);
      signal.requests.push(`${init.method ?? 'GET'} ${route}`);
      return (await signal.instead(url, init)) || fetch(url, init);
    },
  };
  return signal;
}

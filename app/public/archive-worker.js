/* eslint-env worker, browser */
// Writes one file in the site's private storage. Only a worker may use this
// kind of handle, which takes an eighth of the processor time of the page's.
let handle;

const steps = {
  async open(folderName, name) {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle(folderName);
    handle = await (await folder.getFileHandle(name)).createSyncAccessHandle();
  },
  append(buffer, length) {
    if (handle.write(new Uint8Array(buffer, 0, length)) !== length) {
      throw new DOMException('Part was not written.', 'QuotaExceededError');
    }
    return buffer;
  },
  close: () => handle.close(),
};

self.onmessage = async ({ data: [step, ...args], ports: [reply] }) => {
  try {
    const buffer = await steps[step](...args);
    reply.postMessage({ buffer }, buffer ? [buffer] : []);
  } catch (error) {
    reply.postMessage({ fault: { name: error.name, message: error.message } });
  }
};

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
  append(bytes) {
    if (handle.write(bytes) !== bytes.length) {
      throw new DOMException('Part was not written.', 'QuotaExceededError');
    }
  },
  close: () => handle.close(),
};

self.onmessage = async ({ data: [step, ...args], ports: [reply] }) => {
  try {
    await steps[step](...args);
    reply.postMessage(null);
  } catch (error) {
    reply.postMessage({ name: error.name, message: error.message });
  }
};

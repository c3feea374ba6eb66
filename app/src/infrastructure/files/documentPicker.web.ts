import type { DocumentPicker } from '../platform';
import { chooseFiles } from './chooseFiles.web';

export const documentPicker: DocumentPicker = {
  async pick(kind) {
    const accept = kind === 'pdf' ? 'application/pdf,.pdf' : '';
    const [file] = await chooseFiles({ accept, multiple: false });
    return file
      ? { uri: URL.createObjectURL(file), name: file.name, size: file.size }
      : null;
  },

  async read({ uri }, most, start = 0) {
    const blob = await (await fetch(uri)).blob();
    return new Uint8Array(await blob.slice(start, start + most).arrayBuffer());
  },
};

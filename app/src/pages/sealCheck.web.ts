// The script of a seal's public page. It compares a copy with the sealed PDF, without uploading it.
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

const input = document.getElementById('copy') as HTMLInputElement;
const verdict = document.getElementById('verdict') as HTMLElement;

function say(tone: 'pass' | 'fail' | 'quiet', text: string): void {
  verdict.className = `notice ${tone}`;
  verdict.textContent = text;
}

let latest: File | undefined;

async function check(file: File | undefined): Promise<void> {
  if (!file) {
    return;
  }
  latest = file;
  say('quiet', `Checking ${file.name}…`);
  const bytes = await file.arrayBuffer().catch(() => null);
  if (latest !== file) {
    return;
  }
  if (!bytes) {
    say('fail', `${file.name} could not be read. Choose it again.`);
  } else if (
    bytesToHex(sha256(new Uint8Array(bytes))) === input.dataset.sha256
  ) {
    say('pass', `Genuine: ${file.name} is the sealed PDF, byte for byte.`);
  } else {
    say(
      'fail',
      `No match: ${file.name} is not the PDF of this seal. It was changed or saved again, or is another document.`,
    );
  }
}

input.addEventListener('change', () => check(input.files?.[0]));
document.addEventListener('dragover', event => event.preventDefault());
document.addEventListener('drop', event => {
  event.preventDefault();
  input.value = '';
  return check(event.dataTransfer?.files[0]);
});

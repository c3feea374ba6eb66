import { refuse } from '@site-records/domain';

interface Choice {
  accept: string;
  multiple: boolean;
  capture?: 'environment';
}

let dropped: File[] = [];

/** Files that were dropped on the page answer the choice that is asked for next, if that comes at once. */
export function asChosen(files: File[]): void {
  dropped = files;
  setTimeout(() => (dropped = []), 500);
}

/** Opens the browser's file dialog. Resolves to no files if it is cancelled. */
export function chooseFiles({ capture, ...choice }: Choice): Promise<File[]> {
  if (dropped.length > 0) {
    const files = dropped.splice(0);
    return files.length > 1 && !choice.multiple
      ? Promise.reject(refuse.invalid('Drop one file at a time here.'))
      : Promise.resolve(files);
  }
  const input = Object.assign(document.createElement('input'), choice, {
    type: 'file',
    hidden: true,
  });
  if (capture) {
    input.setAttribute('capture', capture);
  }
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

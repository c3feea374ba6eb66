interface Choice {
  accept: string;
  multiple: boolean;
  capture?: 'environment';
}

/** Opens the browser's file dialog. Resolves to no files if it is cancelled. */
export function chooseFiles({ capture, ...choice }: Choice): Promise<File[]> {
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

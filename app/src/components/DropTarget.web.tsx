import { useEffect, useRef, type ReactNode } from 'react';
import { tellError } from '../hooks/useAction';
import { asChosen } from '../infrastructure/files/chooseFiles.web';

interface Props {
  onDrop(dropped: { pdf: boolean }): unknown;
  children: ReactNode;
}

const NO_BOX = { display: 'contents' };

const targets = new Map<HTMLElement, Props['onDrop']>();

/** The one under the pointer, or else the only one on that screen or dialog. */
function targetAt(spot: Element) {
  const area = spot.closest('[aria-modal=true], [role=main]');
  const near = [...targets.keys()].filter(one => area?.contains(one));
  return (
    near.find(one => one.contains(spot)) ??
    (near.length === 1 ? near[0] : undefined)
  );
}

const holdsFiles = (event: DragEvent) =>
  event.dataTransfer?.types.includes('Files');

// Left to itself, the browser would leave the app to show the file.
document.addEventListener('dragover', event => {
  if (holdsFiles(event)) {
    event.preventDefault();
  }
});

document.addEventListener('drop', event => {
  const files = [...(event.dataTransfer?.files ?? [])];
  if (files.length > 0) {
    event.preventDefault();
    const target = event.target instanceof Element && targetAt(event.target);
    const pdf = files.some(file => /\.pdf$/i.test(file.name));
    if (target) {
      asChosen(files);
      targets.get(target)?.({ pdf });
    } else {
      tellError('Drop the file on the field or item that it belongs to.');
    }
  }
});

export function DropTarget({ onDrop, children }: Props) {
  const own = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const element = own.current;
    if (element) {
      targets.set(element, onDrop);
    }
    return () => void (element && targets.delete(element));
  }, [onDrop]);
  return (
    <div ref={own} style={NO_BOX}>
      {children}
    </div>
  );
}

import type { ReactNode } from 'react';

export interface DropTargetProps {
  /** Does what its button for choosing files does, which is then given the dropped ones. */
  onDrop(dropped: { pdf: boolean }): unknown;
  children: ReactNode;
}

/** Only a browser has files dropped on it. */
export const DropTarget = ({ children }: DropTargetProps) => children;

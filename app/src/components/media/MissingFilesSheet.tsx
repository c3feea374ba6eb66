import { ReasonSheet } from '../ReasonSheet';

interface Props {
  /** "1 signature and 2 photos" */
  what: string;
  onDeclare(reason: string): Promise<unknown>;
  onClose(): void;
}

export function MissingFilesSheet({ what, onDeclare, onClose }: Props) {
  return (
    <ReasonSheet
      title={`Declare ${what} missing`}
      consequence="Do this only for what is gone for good. The PDF will say that it is missing, with your name and reason, and is never made again."
      label="What happened"
      confirmLabel="Declare missing"
      onConfirm={onDeclare}
      onClose={onClose}
    />
  );
}

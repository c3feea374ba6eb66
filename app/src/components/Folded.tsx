import { useState, type ReactNode } from 'react';
import { Button } from './Button';

interface Props {
  /** The link that shows it, and the one that hides it again. */
  labels: [show: string, hide: string];
  children: ReactNode;
}

/** Something seldom wanted, behind a link. */
export function Folded({ labels: [show, hide], children }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="link"
        label={open ? hide : show}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </>
  );
}

/** Withdrawn things, under their count. With none it shows nothing. */
export const FoldedWithdrawn = (props: {
  count: number;
  children: ReactNode;
}) =>
  props.count > 0 && (
    <Folded labels={[`Withdrawn (${props.count})`, 'Hide withdrawn']}>
      {props.children}
    </Folded>
  );

import { Words } from './Words';

export function SectionLabel({
  text,
  count,
}: {
  text: string;
  count?: number;
}) {
  return (
    <Words role="heading" aria-level={2} kind="section" ink="quiet">
      {count === undefined ? text : `${text} (${count})`}
    </Words>
  );
}

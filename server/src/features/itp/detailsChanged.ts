import {
  detailText,
  type FilledDetail,
  type ItpStageResult,
} from '@site-records/domain';

/** A change of version may give a detail another id. */
const valuesByLabel = (details: readonly FilledDetail[], label: string) =>
  details
    .filter(one => one.label === label && one.value)
    .map(detailText)
    .join(', ');

/** Each lot detail that a stage was signed with, and that was something else when it was countersigned. */
export const detailsChanged = ({
  countersignatures,
  details,
}: ItpStageResult) =>
  countersignatures.flatMap(({ name, details: shown = [] }) =>
    [...new Set([...details, ...shown].map(one => one.label))]
      .map(label => ({
        name,
        label,
        was: valuesByLabel(shown, label),
        now: valuesByLabel(details, label),
      }))
      .filter(({ was, now }) => was !== now),
  );

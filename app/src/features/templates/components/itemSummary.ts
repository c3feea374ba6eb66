import { dotted, limitsText, type ChecklistItem } from '@site-records/domain';

/** An item's optional fields in one line. */
export const itemSummary = ({
  criteria,
  reference,
  measurement,
}: ChecklistItem) =>
  dotted(
    criteria,
    reference,
    measurement &&
      `Reading ${limitsText(measurement) || (measurement.unit && `in ${measurement.unit}`)}`.trim(),
  );

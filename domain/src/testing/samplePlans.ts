export const TRUCKS = {
  id: 'trucks',
  text: 'Each truck',
  table: {
    rowName: 'truck',
    columns: [
      { id: 'docket', label: 'Docket' },
      { id: 'batched', label: 'Batched', kind: 'time' },
      { id: 'placed', label: 'Placed', kind: 'time' },
      {
        id: 'wait',
        label: 'Minutes',
        kind: 'minutes',
        from: 'batched',
        to: 'placed',
        max: 90,
      },
      {
        id: 'slump',
        label: 'Slump',
        kind: 'number',
        unit: 'mm',
        min: 65,
        max: 95,
      },
      {
        id: 'volume',
        label: 'Volume',
        kind: 'number',
        unit: 'm³',
        total: true,
      },
      { id: 'photo', label: 'Docket photo', kind: 'photo' },
      {
        id: 'day28',
        label: '28 day',
        kind: 'number',
        unit: 'MPa',
        min: 32,
        laterDays: 28,
      },
    ],
  },
};

export const STRENGTH = {
  id: 'strength',
  text: 'Core strength',
  measurement: { unit: 'MPa', min: 32 },
  laterDays: 28,
};

/** A table's row from its values by column. */
export const rowOf = (id: string, values: Record<string, unknown>) => ({
  id,
  cells: Object.entries(values).map(([columnId, value]) =>
    columnId === 'photo' ? { columnId, photoId: value } : { columnId, value },
  ),
});

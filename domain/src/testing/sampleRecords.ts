export const SLAB_STAGES = [
  {
    id: 'set-out',
    title: 'Set-out',
    items: [
      { id: 'grid', text: 'Grid lines match the survey' },
      { id: 'levels', text: 'Levels checked' },
    ],
  },
  {
    id: 'pre-pour',
    title: 'Pre-pour',
    holdPoint: true,
    items: [{ id: 'cover', text: 'Cover to top steel' }],
  },
];

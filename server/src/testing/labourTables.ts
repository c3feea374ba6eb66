/** Rows of `EVERY_TABLE`. */
export const LABOUR_TABLES = {
  spelling: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      list: 'firms',
      name: 'Sampel Steel',
      sameAs: 'Sample Steel',
    }),
    change: { sameAs: '' },
  },
};

module.exports = {
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/infrastructure/database/schema.ts',
  out: './drizzle',
};

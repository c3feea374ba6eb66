// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo
// Metro caches this file with the SQL inlined, and notices a changed migration only when this text changes too.

import journal from './meta/_journal.json';
import m0000 from './0000_device.sql';
import m0001 from './0001_named_indexes.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001
    }
  }
  
// Copies drizzle-kit's SQL files into one JSON array, which Metro, Jest and Node can all import.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const migrationsDirectory = path.join(__dirname, '..', 'services', 'database', 'migrations');
const journal = require(path.join(migrationsDirectory, 'meta', '_journal.json'));

const scripts = journal.entries.map((entry) =>
  readFileSync(path.join(migrationsDirectory, `${entry.tag}.sql`), 'utf8'),
);
writeFileSync(
  path.join(migrationsDirectory, 'scripts.generated.json'),
  `${JSON.stringify(scripts, null, 2)}\n`,
);

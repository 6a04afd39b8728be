import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

// A database that has applied a migration never runs it again, so an edit would reach new ones only.
test.each([
  ['server/src/db/migrations/0000_initial.sql', 'dbe0598a13c9d1b2'],
  ['mobile/src/data/migrations/0000_initial.sql', '4cddfd211237047d'],
])('the released migration %s is unchanged', (filePath, expectedHashPrefix) => {
  const content = readFileSync(path.join(__dirname, '../..', filePath));

  expect(createHash('sha256').update(content).digest('hex').slice(0, 16)).toBe(expectedHashPrefix);
});

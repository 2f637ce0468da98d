import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateDrizzleJson } from 'drizzle-kit/api';
import { describe, expect, it } from 'vitest';

import { MIGRATIONS_DIRECTORY } from './paths';

function listFiles(directory: string, nameSuffix: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(nameSuffix))
    .map(path => join(directory, path))
    .toSorted();
}

async function importTables() {
  const paths = listFiles(import.meta.dirname, 'tables.ts');
  const tableModules = await Promise.all(paths.map(path => import(path)));
  return Object.assign({}, ...tableModules);
}

/** drizzle-kit stores the resulting schema beside each migration that it generates. */
function readLatestSnapshot() {
  const paths = listFiles(MIGRATIONS_DIRECTORY, '_snapshot.json');
  return JSON.parse(readFileSync(paths[paths.length - 1], 'utf8'));
}

describe('the checked-in migrations', () => {
  it('end at the schema that the tables.ts files declare', async () => {
    const { tables } = generateDrizzleJson(await importTables());

    expect(
      readLatestSnapshot().tables,
      'run `npm run generate:migration --workspace backend`',
    ).toEqual(tables);
  });
});

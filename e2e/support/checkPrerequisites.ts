import { describeDatabaseError } from '@venula/dev/server/describeDatabaseError';
import { createTestDatabase } from '@venula/server/testing';
import { findChromium } from './findChromium.ts';

if (findChromium() === undefined) {
  console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}

try {
  const database = await createTestDatabase();
  await database.dropDatabase();
} catch (error) {
  console.error(describeDatabaseError(error));
  process.exit(1);
}

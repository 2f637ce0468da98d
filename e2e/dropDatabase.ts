import type { FullConfig } from '@playwright/test';

import { dropDatabase } from '../dev/databases';

export default function dropEndToEndDatabase(config: FullConfig) {
  return dropDatabase(config.metadata.databaseUrl);
}

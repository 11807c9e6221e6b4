import { test } from '@playwright/test';

import { seedCommunity } from '../../dev/seed/seedCommunity';
import { getStack } from '../support/stack';

test('seeds the demo community', async () => {
  test.setTimeout(600_000);
  await seedCommunity(getStack());
});

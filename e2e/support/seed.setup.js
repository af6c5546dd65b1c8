import { test as setup } from '@playwright/test';

import { runManagementCommand } from './management';

setup('seed the database', () => runManagementCommand('seed'));

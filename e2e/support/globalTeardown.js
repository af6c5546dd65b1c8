import fs from 'node:fs';

import { MAIL_DIRECTORY } from './environment';
import { runManagementCommand } from './management';

export default async function deleteTestData() {
  fs.rmSync(MAIL_DIRECTORY, { recursive: true, force: true });
  await runManagementCommand('delete_e2e_data');
}

import { runManagementCommand } from '../../support/management';

export default async function createTestDatabase() {
  await runManagementCommand('delete_e2e_data');
  await runManagementCommand('prepare_database');
}

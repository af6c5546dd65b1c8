import { useMutation } from '@tanstack/react-query';

import { createExport, downloadExport } from '../../api/exports';
import { useServices } from '../useServices';

/** `mutate` takes the leaderboard's format. */
export function useExportStandings(groupId) {
  const { fileSharing } = useServices();
  return useMutation({
    async mutationFn(format) {
      const { id, file_name: fileName } = await createExport(groupId, { format });
      const bytes = new Uint8Array(await downloadExport(groupId, id));
      await fileSharing.shareCsv({ fileName, bytes }).catch((cause) => {
        throw new Error('The file couldn’t be shared. Try again.', { cause });
      });
    },
  });
}

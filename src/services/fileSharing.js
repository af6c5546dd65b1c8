import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSharing = {
  /**
   * Opens the share sheet. The file stays in the cache, because the receiving app may read it
   * after the sheet has closed.
   * @param {{fileName: string, bytes: Uint8Array}} csvFile
   */
  async shareCsv({ fileName, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};

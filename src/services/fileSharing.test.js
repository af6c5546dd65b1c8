import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the latest bytes under the file name', async () => {
  const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);
  await fileSharing.shareCsv({ fileName: 'standings.csv', bytes: Uint8Array.of(1, 2, 3, 4, 5) });

  await fileSharing.shareCsv({ fileName: 'standings.csv', bytes });

  const file = new File(Paths.cache, 'standings.csv');
  expect(shareAsync).toHaveBeenLastCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect(await file.bytes()).toEqual(bytes);
});

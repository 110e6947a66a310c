import { shareAsync } from 'expo-sharing';

import type { Sharing } from './sharing';

export const deviceSharing: Sharing = {
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};

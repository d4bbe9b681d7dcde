import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../Sharing';

export const nativeSharing: Sharing = {
  async shareLink(message, url) {
    // Android drops the `url` option.
    await Share.share({ message: `${message}\n${url}` });
    return 'presented';
  },
  shareFile: ({ uri, name, type }) => shareAsync(uri, { mimeType: type, dialogTitle: name }),
};

import { Platform } from 'react-native';
import Share from 'react-native-share';

async function openShareSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  // Android reports some completed shares as cancelled.
  return { isCancelled: Platform.OS === 'ios' && !success };
}

export const share = {
  shareFiles({ paths, mimeType, subject }) {
    const urls = paths.map(path => `file://${encodeURI(path)}`);
    return openShareSheet({
      // `urls` sends ACTION_SEND_MULTIPLE, which fewer Android apps accept.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeType,
      subject,
    });
  },
  shareText: ({ message, subject }) => openShareSheet({ message, subject }),
};

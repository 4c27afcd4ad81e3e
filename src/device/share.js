import Share from 'react-native-share';

export const share = {
  async shareFiles({ paths, mimeType }) {
    const urls = paths.map(path => `file://${encodeURI(path)}`);
    // The result is unused: Android reports some completed shares as cancelled.
    await Share.open({
      // `urls` sends ACTION_SEND_MULTIPLE, which fewer Android apps accept.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeType,
      failOnCancel: false,
    });
  },
};

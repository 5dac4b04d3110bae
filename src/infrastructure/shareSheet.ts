import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../domain/services/sharing';
import { convertPathToUri } from './fileUris';

export const shareSheet: ShareSheet = {
  async openShareSheet({ message, filePaths = [], mimeType }) {
    const options: ShareOptions = {
      message,
      type: mimeType,
      failOnCancel: false,
    };
    // Android throws on an empty `urls`, and treats a one-element `urls` as several files.
    const uris = filePaths.map(convertPathToUri);
    if (uris.length === 1) {
      options.url = uris[0];
    } else if (uris.length > 1) {
      options.urls = uris;
    }
    await Share.open(options);
  },
};

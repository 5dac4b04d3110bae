import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../domain/services/sharing';

export const clipboard: Clipboard = {
  copyText: async text => NativeClipboard.setString(text),
};

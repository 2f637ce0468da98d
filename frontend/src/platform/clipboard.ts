import NativeClipboard from '@react-native-clipboard/clipboard';

export interface Clipboard {
  setString(text: string): void;
}

export const clipboardAdapter: Clipboard = NativeClipboard;

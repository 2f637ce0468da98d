import { Share } from 'react-native';
import FileShare from 'react-native-share';

// Hermes has both, but React Native's types declare neither.
declare const btoa: (binaryText: string) => string;
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export interface ShareSheet {
  shareText(text: string): Promise<unknown>;
  /** Shares `json` as the file `<baseName>.json`. Android limits shared text to about 1 MB. */
  shareJsonFile(baseName: string, json: string): Promise<unknown>;
}

function encodeBase64(text: string): string {
  return btoa(
    Array.from(new TextEncoder().encode(text), byte => String.fromCharCode(byte)).join(''),
  );
}

export const shareSheetAdapter: ShareSheet = {
  shareText: text => Share.share({ message: text }),
  // Unlike `filename`, `filenames` includes the extension on both platforms.
  shareJsonFile: (baseName, json) =>
    FileShare.open({
      urls: [`data:application/json;base64,${encodeBase64(json)}`],
      filenames: [`${baseName}.json`],
      useInternalStorage: true,
      failOnCancel: false,
    }),
};

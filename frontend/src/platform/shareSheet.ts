import { Share } from 'react-native';

export interface ShareSheet {
  shareText(text: string): Promise<unknown>;
}

export const shareSheetAdapter: ShareSheet = {
  shareText: text => Share.share({ message: text }),
};

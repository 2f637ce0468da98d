import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { selectUnsyncedEditCount } from '../../redux/selectors/accountSelectors';
import { selectIsOffline } from '../../redux/selectors/homeSelectors';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './OfflineBanner.styles';

/** Renders nothing while the device can sync. */
export function OfflineBanner(): ReactElement | null {
  const color = usePalette().tones.neutral.text;
  const styles = useThemedStyles(buildStyles);
  const isOffline = useStoreSelector(selectIsOffline);
  const editCount = useStoreSelector(selectUnsyncedEditCount);
  if (!isOffline) {
    return null;
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <CloudOff size={16} color={color} />
      <AppText variant="detailStrong" color={color}>
        You're offline
      </AppText>
      {editCount > 0 && (
        <AppText variant="detail" color={color} style={styles.editCount}>
          {editCount === 1 ? '1 change to sync' : `${editCount} changes to sync`}
        </AppText>
      )}
    </View>
  );
}

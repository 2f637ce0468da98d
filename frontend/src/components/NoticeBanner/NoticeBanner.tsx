import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../../constants/palette';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './NoticeBanner.styles';

interface NoticeBannerProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A tinted message that stays in the content until its cause is resolved. */
export function NoticeBanner({
  icon: Icon,
  tone,
  message,
  action,
  style,
}: NoticeBannerProps): ReactElement {
  const colors = usePalette().tones[tone];
  const styles = useThemedStyles(buildStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.banner, { backgroundColor: colors.background }, style]}>
      <View style={[styles.content, isLargeText && styles.fullWidthContent]}>
        <Icon size={20} color={colors.text} />
        <AppText aria-live="polite" variant="detail" color={colors.text} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <TouchTarget onPress={() => action.onPress()}>
          <AppText variant="detailStrong" color={colors.text} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

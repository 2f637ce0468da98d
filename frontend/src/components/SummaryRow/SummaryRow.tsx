import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { StatusPill, type StatusPillProps } from '../StatusPill/StatusPill';
import { buildStyles } from './SummaryRow.styles';

interface SummaryRowProps {
  avatar: ReactNode;
  title: string;
  maxTitleLineCount?: number;
  details?: string[];
  badge?: StatusPillProps;
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The layout of a member, a space or an assignment in a list. Each detail has its own line. */
export function SummaryRow({
  avatar,
  title,
  maxTitleLineCount,
  details = [],
  badge,
  accessory,
  style,
}: SummaryRowProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={[styles.row, style]}>
      {avatar}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={maxTitleLineCount}>
            {title}
          </AppText>
          {details.map(detail => (
            <AppText key={detail} variant="detail" isMuted>
              {detail}
            </AppText>
          ))}
        </View>
        {badge && <StatusPill {...badge} />}
      </View>
      {accessory}
    </View>
  );
}

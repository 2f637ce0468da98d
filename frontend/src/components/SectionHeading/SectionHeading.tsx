import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './SectionHeading.styles';

interface SectionHeadingProps {
  title: string;
  titleColor?: string;
  itemCount?: number;
  accessory?: ReactNode;
}

export function SectionHeading({
  title,
  titleColor,
  itemCount,
  accessory,
}: SectionHeadingProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" color={titleColor} style={styles.title}>
        {title}
      </AppText>
      {itemCount !== undefined && (
        <AppText aria-label={`${itemCount} in ${title}`} variant="detailStrong" isMuted>
          {itemCount}
        </AppText>
      )}
      {accessory}
    </View>
  );
}

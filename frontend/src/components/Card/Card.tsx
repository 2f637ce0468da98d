import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './Card.styles';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, ...viewProps }: CardProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return <View style={[styles.card, isHighlighted && styles.highlighted, style]} {...viewProps} />;
}

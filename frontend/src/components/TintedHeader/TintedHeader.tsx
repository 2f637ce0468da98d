import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { CompactView } from '../CompactView/CompactView';
import { buildStyles } from './TintedHeader.styles';

const TOP_PADDING = 14;

/** The tinted block at the top of a screen. It extends under the status bar. */
export function TintedHeader({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  return (
    <CompactView
      style={[styles.header, { paddingTop: insets.top + TOP_PADDING }, style]}
      {...viewProps}
    />
  );
}

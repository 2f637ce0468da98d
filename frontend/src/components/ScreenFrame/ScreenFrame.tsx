import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { CompactView } from '../CompactView/CompactView';
import { RoundButton } from '../RoundButton/RoundButton';
import { TintedHeader } from '../TintedHeader/TintedHeader';
import { buildStyles } from './ScreenFrame.styles';

interface ScreenFrameProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  title: string;
  headerButtons?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/** The layout of every pushed screen: a tinted header with Back, then scrolling content. */
export function ScreenFrame({
  title,
  headerButtons,
  footer,
  refreshControl,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <TintedHeader style={styles.header}>
        <RoundButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigation.goBack} />
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {headerButtons}
      </TintedHeader>
      <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
        {Boolean(footer) && <CompactView style={styles.footer}>{footer}</CompactView>}
      </View>
    </KeyboardAvoidingView>
  );
}

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './SparseScreen.styles';

/** The layout of a screen without a header: centered content and a footer over tinted circles. */
export function SparseScreen({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <SafeAreaView style={styles.safeArea}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <View style={styles.body}>{children}</View>
          <View style={styles.footer}>{footer}</View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

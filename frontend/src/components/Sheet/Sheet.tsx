import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppModal } from '../AppModal/AppModal';
import { AppText } from '../AppText/AppText';
import { CompactView } from '../CompactView/CompactView';
import { RoundButton } from '../RoundButton/RoundButton';
import { buildStyles } from './Sheet.styles';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called for the Close button, a tap outside the sheet, and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
}

/** A modal panel at the bottom of the screen. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  return (
    <AppModal onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <View
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <RoundButton icon={X} accessibilityLabel="Close" onPress={onClose} />
          </View>
          <ScrollView
            contentContainerStyle={styles.section}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <CompactView style={styles.section}>{footer}</CompactView>}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

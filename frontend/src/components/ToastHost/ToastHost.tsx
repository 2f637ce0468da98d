import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useStoreSelector } from '../../hooks/useStoreSelector';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { selectUserId } from '../../redux/selectors/accountSelectors';
import { AppText } from '../AppText/AppText';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import type { ToastAction } from './showToast';
import { buildStyles } from './ToastHost.styles';

/** Clears a screen's footer buttons. */
const BOTTOM_OFFSET = 80;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastMessage({
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement {
  const styles = useThemedStyles(buildStyles);

  function handleActionPress(): void {
    hide();
    action?.onPress();
  }

  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <AppText variant="label" numberOfLines={4} style={styles.message}>
        {text1}
      </AppText>
      {action && isVisible && (
        <TouchTarget onPress={handleActionPress}>
          <AppText variant="label" style={styles.action}>
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: params => <ToastMessage {...params} /> };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const userId = useStoreSelector(selectUserId);
  return (
    <Toast
      // The key discards a toast and its Undo when the account is signed out.
      key={userId}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

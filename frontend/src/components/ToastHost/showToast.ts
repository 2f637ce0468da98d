import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorText, type ErrorTexts } from '../../constants/errorTexts';

const VISIBLE_MS = 3_500;
const VISIBLE_WITH_ACTION_MS = 7_000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

export function showErrorToast(error: unknown, featureTexts?: ErrorTexts): void {
  showToast(getErrorText(error, featureTexts));
}

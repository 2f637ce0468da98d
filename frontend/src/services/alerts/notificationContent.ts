import type { NotificationAndroid } from '@notifee/react-native';

import { LIGHT_PALETTE } from '../../constants/palette';
import type { PlatformServices } from '../../platform/platformServices';
import type { AlertText } from './alertText';

export const BASE_ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: LIGHT_PALETTE.action,
  showTimestamp: true,
  // This id makes a tap open the app.
  pressAction: { id: 'default' },
};

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** Notifee parses the title and body as HTML on Android, and shows them literally on iOS. */
export function encodeNotificationText(
  { title, body }: AlertText,
  os: PlatformServices['os'],
): AlertText {
  return os === 'android' ? { title: escapeHtml(title), body: escapeHtml(body) } : { title, body };
}

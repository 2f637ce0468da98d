import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** Ignores a keyboard that opens on another screen. */
export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const subscriptions = [
        Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
        Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
      ];
      return () => {
        subscriptions.forEach(subscription => subscription.remove());
        setIsVisible(false);
      };
    }, []),
  );
  return isVisible;
}

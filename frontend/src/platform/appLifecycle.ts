import { AppState } from 'react-native';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Returns the unsubscribe function. */
  addListener(listener: (isForeground: boolean) => void): () => void;
}

export const appLifecycleAdapter: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  addListener: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};

import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAsyncAction } from './useAsyncAction';
import { usePalette } from './usePalette';

/** Returns a themed pull-to-refresh control that spins until `refreshContent` settles. */
export function useRefreshControl(
  refreshContent: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const { isPending, runAction } = useAsyncAction();
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => runAction(refreshContent)}
      tintColor={palette.action}
      colors={[palette.action]}
      progressBackgroundColor={palette.surface}
    />
  );
}

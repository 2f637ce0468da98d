import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '../../hooks/useServices';
import { CrashFallback } from './CrashFallback';

/** Reports a render error in `children` and replaces them with `CrashFallback`. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const { reportError } = useServices();
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}

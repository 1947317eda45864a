import type { FallbackProps } from 'react-error-boundary';

export function CrashScreen(_props: FallbackProps) {
  return null;
}

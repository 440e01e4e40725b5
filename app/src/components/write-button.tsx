import type { ReactNode } from 'react';
import { useOnline } from '../api/query-client';
import { Button, type ButtonProps } from '../ui/button';

/** A button that writes in one tap. Writes are never queued, so it is off without a connection. */
export function WriteButton({ disabled, ...button }: ButtonProps): ReactNode {
  return <Button {...button} disabled={!useOnline() || disabled} />;
}

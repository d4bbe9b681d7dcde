import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

interface RetryNoticeProps {
  message: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Ends a list whose next page failed to load. */
export function RetryNotice({ message, isRetrying, onRetry }: RetryNoticeProps): ReactNode {
  return (
    <Notice
      message={message}
      action={<Button variant="text" label="Try again" isLoading={isRetrying} onPress={onRetry} />}
    />
  );
}

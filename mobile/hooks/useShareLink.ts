import { usePlatform } from '@/contexts/platform';
import { showErrorToast, showToast } from '@/services/toasts';

/** Returns the function that shares an absolute URL with a message. */
export function useShareLink(): (message: string, url: string) => void {
  const { sharing } = usePlatform();
  return (message, url) => {
    sharing.shareLink(message, url).then((outcome) => outcome === 'copied' && showToast('Link copied'), showErrorToast);
  };
}

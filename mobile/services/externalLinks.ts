import { Linking } from 'react-native';
import { showToast } from './toasts';

/** Opens the URL in the app that handles it, or in the browser. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('No app on this phone can open that link.', 'error'));
}

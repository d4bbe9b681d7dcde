import { Toast } from 'toastify-react-native';
import { announceMessage } from './announcements';
import { getErrorMessage } from './errorMessages';
import { playHaptic } from './haptics';

const MIN_VISIBLE_MS = 1_500;
const READING_MS_PER_CHARACTER = 50;

export function showToast(message: string, type: 'info' | 'error' = 'info'): void {
  Toast.show({
    type,
    text1: message,
    position: 'bottom',
    useModal: false,
    visibilityTime: MIN_VISIBLE_MS + message.length * READING_MS_PER_CHARACTER,
  });
  announceMessage(message);
}

export function showErrorToast(error: unknown): void {
  playHaptic('error');
  showToast(getErrorMessage(error), 'error');
}

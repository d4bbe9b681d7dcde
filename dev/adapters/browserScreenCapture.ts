import { domToBlob } from 'modern-screenshot';
import type { View } from 'react-native';
import type { PixelSize } from '@/platform/PlatformAdapters';

export async function captureBrowserView(view: View, { width }: PixelSize): Promise<string> {
  // In react-native-web, a view's ref is its element.
  const element = view as unknown as HTMLElement;
  const { offsetWidth, offsetHeight } = element;
  return URL.createObjectURL(
    await domToBlob(element, { width: offsetWidth, height: offsetHeight, scale: width / offsetWidth }),
  );
}

export function addBrowserScreenshotListener(listener: () => void): () => void {
  // Windows sends no keydown for this key.
  const handleKeyUp = ({ key }: KeyboardEvent): void => {
    if (key === 'PrintScreen') listener();
  };
  window.addEventListener('keyup', handleKeyUp);
  return () => window.removeEventListener('keyup', handleKeyUp);
}

import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { buildEmbedUrl, EMBED_FRAME_ATTRIBUTES, EMBED_URL_PREFIX } from '@homestand/domain/videos/youtubeUrls';
import { openExternalUrl } from '@/services/externalLinks';
import type { VideoEmbedProps } from '../VideoEmbed';

/** YouTube identifies an app by a Referer of https://<application id>. A host name is always lower case. */
function getApplicationOrigin(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  return `https://${Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package}`.toLowerCase();
}

// An iframe fires "load" for an error page too, so a HEAD request finds out whether YouTube is reachable.
function buildPlayerPage(embedUrl: string): string {
  const { allow, referrerPolicy } = EMBED_FRAME_ATTRIBUTES;
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="${referrerPolicy}">
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0 }</style>
<iframe title="YouTube video player" src="${embedUrl.replaceAll('&', '&amp;')}" allow="${allow}" allowfullscreen
  referrerpolicy="${referrerPolicy}" onload="ReactNativeWebView.postMessage('load')"></iframe>
<script>
  fetch(document.querySelector('iframe').src, { method: 'HEAD', mode: 'no-cors' })
    .catch(() => ReactNativeWebView.postMessage('error'));
</script>`;
}

function openHttpsUrl(url: string): void {
  if (url.startsWith('https://')) openExternalUrl(url);
}

/** A WebView sends no Referer with its own first request, so the player sits in a local page that has an origin. */
export function NativeVideoEmbed({ onLoad, onError, ...source }: VideoEmbedProps): ReactNode {
  const origin = getApplicationOrigin();

  function handleNavigation({ url, isTopFrame }: { url: string; isTopFrame: boolean }): boolean {
    const isPlayerUrl = ['about:blank', origin, `${origin}/`].includes(url) || url.startsWith(EMBED_URL_PREFIX);
    if (isTopFrame === false || isPlayerUrl) return true;
    openHttpsUrl(url);
    return false;
  }

  function handleMessage(message: string): void {
    if (message === 'load') onLoad();
    else if (message === 'error') onError();
  }

  return (
    <WebView
      source={{ html: buildPlayerPage(buildEmbedUrl(source, origin)), baseUrl: origin }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      // The library itself opens a URL outside this list, whatever its scheme, without calling handleNavigation.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      onOpenWindow={(event) => openHttpsUrl(event.nativeEvent.targetUrl)}
      onMessage={(event) => handleMessage(event.nativeEvent.data)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      scrollEnabled={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

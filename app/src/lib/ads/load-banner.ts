import type { Load } from './check';

function toLoad(download: XMLHttpRequest): Load {
  const type = download.getResponseHeader('content-type') ?? '';
  const bytes = new Uint8Array(download.response as ArrayBuffer);
  if (download.status !== 200 || !type.startsWith('image/') || bytes.length === 0) {
    return { outcome: 'unusable' };
  }
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return { outcome: 'loaded', uri: `data:${type};base64,${btoa(binary)}` };
}

/**
 * Downloads the picture and hands back those very bytes to be shown. expo-image cannot be asked
 * why a load failed: it passes on Glide's prose on Android and a localised sentence on iOS.
 */
export function loadBanner(url: string, signal: AbortSignal): Promise<Load> {
  return new Promise((resolve) => {
    const download = new XMLHttpRequest();
    let answered = false;
    download.onreadystatechange = () => {
      answered ||= download.readyState === download.HEADERS_RECEIVED;
    };
    download.onload = () => resolve(toLoad(download));
    // No blocker lets the host answer and then cuts the picture short.
    download.onerror = () => resolve({ outcome: answered ? 'unusable' : 'unreachable' });
    download.ontimeout = download.onabort = () => resolve({ outcome: 'timeout' });
    // Timed by the signal, as Android reports the end of an XHR's own timeout as a network error.
    signal.addEventListener('abort', () => download.abort());
    download.open('GET', url);
    download.responseType = 'arraybuffer';
    download.send();
  });
}

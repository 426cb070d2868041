import axios, { type AxiosResponse } from 'axios';

import type { Load } from './check';

/**
 * Downloads the picture and hands back those very bytes to be shown. expo-image cannot be asked
 * why a load failed: it passes on Glide's prose on Android and a localised sentence on iOS.
 */
export async function loadBanner(url: string, signal: AbortSignal): Promise<Load> {
  let response: AxiosResponse<ArrayBuffer>;
  try {
    // Timed by the signal, as Android reports the end of an XHR's own timeout as a network error.
    response = await axios.get(url, { responseType: 'arraybuffer', validateStatus: null, signal });
  } catch {
    return { outcome: signal.aborted ? 'timeout' : 'cut' };
  }

  const type = String(response.headers['content-type']);
  if (response.status !== 200 || !type.startsWith('image/')) return { outcome: 'unusable' };

  const bytes = Array.from(new Uint8Array(response.data), (byte) => String.fromCharCode(byte));
  return { outcome: 'loaded', uri: `data:${type};base64,${btoa(bytes.join(''))}` };
}

const PLAYLIST_TYPE = /mpegurl|scpls|pls\+xml/i;
const PLAYLIST_PATH = /\.(m3u8?|pls)$/i;
const PLS_ENTRY = /^File\d+\s*=\s*(\S+)/i;
const M3U_ENTRY = /^([^#<].*)/;

/** Icecast serves audio under any name, so a declared audio type outranks the file's extension. */
export const isPlaylist = (url: URL, contentType: string): boolean =>
  PLAYLIST_TYPE.test(contentType) ||
  (PLAYLIST_PATH.test(url.pathname) && !contentType.startsWith('audio/'));

/** Players open an HLS playlist themselves. */
export const isHls = (playlist: string): boolean => playlist.includes('#EXT-X-');

/** Android's player knows HLS only by the address that it was given, before any redirect. */
export const looksLikeHls = (url: URL): boolean => /\.m3u8$/i.test(url.pathname);

/** The first stream of an .m3u or .pls file. */
export function firstEntry(playlist: string, base: URL): URL | null {
  const pattern = /^\s*\[playlist\]/i.test(playlist) ? PLS_ENTRY : M3U_ENTRY;
  for (const line of playlist.split(/[\r\n]+/)) {
    const entry = pattern.exec(line.trim())?.[1];
    if (entry) return URL.parse(entry, base.href);
  }
  return null;
}

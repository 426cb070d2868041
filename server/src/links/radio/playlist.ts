const PLAYLIST_TYPE = /mpegurl|scpls|pls\+xml/i;
const PLAYLIST_PATH = /\.(m3u8?|pls)$/i;

/** Icecast serves audio under any name, so a declared audio type outranks the file's extension. */
export const isPlaylist = (url: URL, contentType: string): boolean =>
  PLAYLIST_TYPE.test(contentType) ||
  (PLAYLIST_PATH.test(url.pathname) && !contentType.startsWith('audio/'));

/** Players open an HLS playlist themselves. */
export const isHls = (playlist: string): boolean => playlist.includes('#EXT-X-');

/** The first stream of an .m3u or .pls file. */
export function firstEntry(playlist: string, base: URL): URL | null {
  const entry = /^\s*\[playlist\]/i.test(playlist)
    ? /^\s*File\d+\s*=\s*(\S+)/im.exec(playlist)
    : /^\s*([^#<\s].*)/m.exec(playlist);
  return entry?.[1] ? URL.parse(entry[1].trim(), base.href) : null;
}

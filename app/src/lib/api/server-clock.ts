let offsetMs = 0;

/** Takes the `Date` header of an answer that came from our server. */
export function noteServerDate(header: unknown): void {
  const time = Date.parse(String(header));
  if (!Number.isNaN(time)) offsetMs = time - Date.now();
}

/** The server's time in milliseconds, up to a second behind; the phone's until it has answered. */
export const serverNow = (): number => Date.now() + offsetMs;

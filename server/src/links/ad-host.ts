import { SECOND } from '../core/clock';

const TIMEOUT = 5 * SECOND;

/** Why the ad host is of no use, in words for an admin, or null if it works. */
export async function probeAdHost(
  address: string,
  { expectImage }: { expectImage: boolean },
): Promise<string | null> {
  const url = new URL(address);
  // As members' loads do, it must get past any cache in front of the host.
  if (expectImage) url.searchParams.set('r', crypto.randomUUID());
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT) });
    // To its end, as a host may send the headers and then cut the download.
    await response.body?.pipeTo(new WritableStream());
    if (!response.ok) return `${url.host} answered with status ${response.status}.`;
    const isImage = response.headers.get('content-type')?.startsWith('image/');
    return expectImage && !isImage
      ? `${url.host} answered with something other than the ad.`
      : null;
  } catch (error) {
    const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
    return `${url.host} could not be reached (${cause?.code ?? name}).`;
  }
}

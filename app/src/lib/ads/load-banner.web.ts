import type { Load } from './check';

/** The browser reports a violation only after it has failed the fetch. */
const VIOLATION_LAG_MS = 50;

/** Loads the picture as an image, since filter lists treat images and fetches differently. */
export async function loadBanner(url: string, signal: AbortSignal): Promise<Load> {
  // A page opened before the owner moved the ads to a new host still has the old policy.
  let refusedByOurPolicy = false;
  const noteViolation = ({ blockedURI }: SecurityPolicyViolationEvent) => {
    refusedByOurPolicy ||= url.startsWith(blockedURI);
  };
  document.addEventListener('securitypolicyviolation', noteViolation);
  try {
    if (await loadsAsImage(url, signal)) return { outcome: 'loaded', uri: url };
    const explained = await hasOtherCause(url, signal);
    if (!explained) await new Promise((resolve) => setTimeout(resolve, VIOLATION_LAG_MS));
    if (signal.aborted) return { outcome: 'timeout' };
    return { outcome: explained || refusedByOurPolicy ? 'unusable' : 'unreachable' };
  } finally {
    document.removeEventListener('securitypolicyviolation', noteViolation);
  }
}

function loadsAsImage(url: string, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(true);
    image.onerror = () => resolve(false);
    signal.addEventListener('abort', () => resolve(false));
    image.src = url;
  });
}

const succeeds = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    () => false,
  );

/** An image's error event says nothing, so ask again in a way that shows the answer. */
async function hasOtherCause(url: string, signal: AbortSignal): Promise<boolean> {
  const options = { cache: 'no-store', credentials: 'omit', signal } as const;
  const response = await fetch(url, options).catch(() => null);
  // A proxy's error page lacks our CORS header, and only an opaque request sees that it exists.
  if (!response) return succeeds(fetch(url, { ...options, mode: 'no-cors' }));
  if (!response.ok) return true;
  // A sound picture that arrives as data but not as an image was stopped by an image-only rule.
  return !(await succeeds(response.blob().then((blob) => createImageBitmap(blob))));
}

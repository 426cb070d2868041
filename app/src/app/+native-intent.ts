import { rememberLink } from '@/lib/deep-link';

export function redirectSystemPath({ path }: { path: string }): string {
  rememberLink(path);
  return path;
}

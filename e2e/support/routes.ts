import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const ROUTES = join(import.meta.dirname, '../../app/src/app');

/** Each route file with the paths that it serves and one of them, in the order in which the router tries them. */
export function appRoutes() {
  const vagueness = (file) => (file.startsWith('+') ? 2 : file.includes('[') ? 1 : 0);
  return (readdirSync(ROUTES, { recursive: true }) as string[])
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .sort((a, b) => vagueness(a) - vagueness(b))
    .map((file) => {
      const pathWith = (id: string, anything: string) =>
        `/${file}`
          .replace(/\(\w+\)\/|(index)?\.tsx$/g, '')
          .replace(/\[\w+\]/, id)
          .replace('+not-found', anything);
      return {
        file,
        pattern: new RegExp(`^${pathWith('[^/]+', '.*')}$`),
        path: pathWith('1', 'nowhere'),
      };
    });
}

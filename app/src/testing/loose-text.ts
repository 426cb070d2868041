import type { ReactTestRendererNode } from 'react-test-renderer';

type Drawn = ReactTestRendererNode | ReactTestRendererNode[] | null;

/**
 * The strings outside any Text, which a browser draws and a phone refuses. The testing library's
 * own check throws if anything updates while it mounts.
 */
export function looseText(drawn: Drawn): string[] {
  if (drawn === null) return [];
  if (typeof drawn === 'string') return [drawn];
  if (Array.isArray(drawn)) return drawn.flatMap(looseText);
  return drawn.type === 'Text' ? [] : looseText(drawn.children);
}

import type { TestProject } from 'vitest/node';

import { serveBoard } from './serve-board';

declare module 'vitest' {
  interface ProvidedContext {
    phpbb: { dir: string; url: string; secret: string };
  }
}

export default async function setUp(project: TestProject) {
  const { dir, url, secret, stop } = await serveBoard();
  project.provide('phpbb', { dir, url, secret });
  return stop;
}

import { join } from 'node:path';

import {
  type Browser,
  type BrowserContextOptions,
  chromium,
  type Page,
  type Route,
  type WebSocket,
} from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';

import { PASSWORD } from '../../server/src/testing/community';
import { findChromium, findProgram } from './programs';

interface PhoneOptions extends BrowserContextOptions {
  /** Where to open the app. */
  path?: string;
  /** Chromium's command-line arguments. */
  args?: string[];
  /** The headless shell, which is the default, refuses notifications and installs nothing. */
  fullBrowser?: boolean;
  /** Uncaught errors that the test provokes on purpose. */
  expectedErrors?: RegExp;
  /** Runs before the first page loads, to install routes or scripts. */
  prepare?: (page: Page) => unknown;
}

const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  // A service worker would hide requests from the tests that intercept or count them.
  serviceWorkers: 'block',
} as const;
const browsers = new Map<string, Promise<Browser>>();

function browserWith(args: string[], isFull?: boolean) {
  const executablePath = isFull
    ? findProgram(['chromium', 'chromium-browser'], 'chromium')
    : findChromium();
  const key = [executablePath, ...args].join(' ');
  if (!browsers.has(key)) {
    browsers.set(key, chromium.launch({ executablePath, args }));
  }
  return browsers.get(key)!;
}

afterAll(() => Promise.allSettled([...browsers.values()].map(async (one) => (await one).close())));

/** A fresh install at phone size. The test fails on an uncaught error or a policy violation. */
export async function openPhone({ url }: { url: string }, options: PhoneOptions = {}) {
  const { path = '/', args = [], fullBrowser, expectedErrors, prepare, ...device } = options;
  const context = await (
    await browserWith(args, fullBrowser)
  ).newContext({ ...PHONE, baseURL: url, ...device });
  const faults: string[] = [];
  context.on('weberror', (failure) => faults.push(String(failure.error().stack)));
  await context.exposeFunction('reportViolation', (text: string) => faults.push(text));
  await context.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
    reportViolation('CSP: ' + event.violatedDirective + ' refused ' + event.blockedURI))`);
  onTestFinished(async () => {
    const unexpected = faults.filter((fault) => !expectedErrors?.test(fault));
    await context.close();
    expect(unexpected).toEqual([]);
  });

  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(path);
  return page;
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Screens that were visited before stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function submitSignIn(page: Page, username: string, password = PASSWORD) {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

/** Resolves once `work` has made the app connect its socket. */
async function untilConnected(page: Page, work: () => Promise<unknown>) {
  let connected = false;
  const watch = (socket: WebSocket) =>
    socket.on('framereceived', ({ payload }) => (connected ||= String(payload).startsWith('40')));
  page.on('websocket', watch);
  await work();
  await expect
    .poll(() => connected, { message: 'The socket connects', timeout: 30_000 })
    .toBe(true);
  page.off('websocket', watch);
}

/**
 * A phone on which an existing account has signed in through the form. Its socket is connected,
 * which the app leaves until a screen is drawn.
 */
export async function memberPhone(
  community: { url: string },
  username: string,
  { path, password, ...options }: PhoneOptions & { password?: string } = {},
) {
  const page = await openPhone(community, options);
  await untilConnected(page, () => submitSignIn(page, username, password));
  await button(page, 'Open menu').waitFor();
  if (path) await untilConnected(page, () => page.goto(path));
  return page;
}

/** Goes through the drawer, by an entry's label. */
export async function openSection(page: Page, label: string) {
  await button(page, 'Open menu').click();
  const menu = page.getByRole('navigation', { includeHidden: true });
  await menu.getByRole('button', { name: new RegExp(`^${label}(,|$)`) }).click();
  await menu.waitFor({ state: 'hidden' });
}

/** Holds the page's next write to this address, for the test to answer or drop. */
export function nextWrite(page: Page, address: RegExp): Promise<Route> {
  let isTaken = false;
  return new Promise((resolve) => {
    void page.route(address, (route) => {
      if (isTaken || route.request().method() === 'GET') return route.fallback();
      isTaken = true;
      resolve(route);
    });
  });
}

/** Writes e2e/shots/NAME.png. */
export async function screenshot(page: Page, name: string) {
  await page.evaluate('document.fonts.ready');
  const path = join(import.meta.dirname, '../shots', `${name}.png`);
  await page.screenshot({ path, animations: 'disabled' });
}

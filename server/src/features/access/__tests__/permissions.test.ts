import { isStaffCall } from '@rpg/contract/call';
import { PERMISSIONS } from '@rpg/contract/groups';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { examplePath } from '../../../testing/client';
import { startCommunity, type TestCommunity } from '../../../testing/community';

const NO_SUCH_ID = '987654321';
const ALL = [...PERMISSIONS];

interface Kind {
  name: string;
  permissions: string[];
  fullAdmin?: boolean;
  /** Happens to the account after it has signed in and connected. */
  then?: object;
}

const KINDS: Kind[] = [
  { name: 'a group without permissions', permissions: [] },
  ...ALL.map((one) => ({ name: `only ${one}`, permissions: [one] })),
  ...ALL.map((one) => ({ name: `all but ${one}`, permissions: ALL.filter((p) => p !== one) })),
  { name: 'every permission', permissions: ALL },
  { name: 'full admin', permissions: [], fullAdmin: true },
  { name: 'demoted admin', permissions: [], fullAdmin: true, then: { role: 'player' } },
  { name: 'removed from a group', permissions: ALL, then: { groups: [] } },
];

/** Written apart from the code under test. */
function isAllowed(access: any, { permissions, fullAdmin, then }: Kind): boolean {
  if (access === 'member') return true;
  if (then) return false;
  if (fullAdmin) return true;
  return permissions.some((held) => access === 'staff' || access.includes(held));
}

let community: TestCommunity;
beforeAll(async () => void (community = await startCommunity()));
afterAll(() => community.stop());

const nameOf = (call: any) => call.event ?? `${call.method} ${call.path}`;

/** Signing out goes last, as it ends the session that the others use. */
const memberCalls = (): any[] =>
  community.api.calls
    .filter(({ access }) => access !== 'build' && access !== 'ingest')
    .sort(
      (a, b) => Number(nameOf(a) === 'DELETE /session') - Number(nameOf(b) === 'DELETE /session'),
    );

async function errorOf(call: any, client: any, socket?: any): Promise<string | undefined> {
  if (call.event) return (await socket.ask(call.event, {})).error;
  const body = call.method === 'GET' ? undefined : {};
  return (await client.send(call.method, examplePath(call, NO_SUCH_ID), body)).body.error;
}

test.each(KINDS)('every call and event follows its declared permission: $name', async (kind) => {
  const username = `member${KINDS.indexOf(kind)}`;
  const role = kind.fullAdmin ? 'admin' : 'player';
  const member = await community.staff(username, kind.permissions, { role });
  const socket = await member.connect();
  if (kind.then) await community.account(username, kind.then);

  const [seen, declared] = [{}, {}] as Record<string, string>[];
  for (const call of memberCalls()) {
    const error = await errorOf(call, member, socket);
    const stopped = ['forbidden', 'unauthorized', 'unavailable'].includes(error!);
    seen[nameOf(call)] = stopped ? error! : 'let in';
    declared[nameOf(call)] = isAllowed(call.access, kind) ? 'let in' : 'forbidden';
  }
  expect(seen).toEqual(declared);
});

test('a guest passes no member’s call, and a banned admin can only sign out', async () => {
  const admin = await community.admin('banned');
  await community.account('banned', { banned: true });
  for (const call of memberCalls().filter(({ path }) => path)) {
    expect(await errorOf(call, community.guest), nameOf(call)).toBe('unauthorized');
    const expected = nameOf(call) === 'DELETE /session' ? undefined : 'banned';
    expect(await errorOf(call, admin), nameOf(call)).toBe(expected);
  }
});

test('no member’s token opens ingest', async () => {
  const { headers } = await community.admin('root');
  for (const call of community.api.calls.filter(({ access }) => access === 'ingest') as any[]) {
    const { status } = await community.ingest.send(call.method, examplePath(call), {}, headers);
    expect(status, nameOf(call)).toBe(401);
  }
});

test('every call under /admin needs a permission, and every permission opens a call', () => {
  const calls = memberCalls();
  expect(
    calls.filter((call) => call.path?.startsWith('/admin/') && !isStaffCall(call)).map(nameOf),
  ).toEqual([]);
  expect(calls.flatMap(({ access }) => access)).toEqual(expect.arrayContaining(ALL));
});

import { startCommunity } from '../../../server/src/testing/community';

// Runs the real server outside Jest's React Native sandbox, and obeys `community.ts`.
const objects: any[] = [{ startCommunity }];

function describe(value: any) {
  if (!value?.get && !value?.ingest && !value?.heard) return { value };
  const { id, username, token, url, port, dir, integrity } = value;
  return {
    handle: objects.push(value) - 1,
    value: { id, username, token, url, port, dir, integrity },
  };
}

process.on('message', async ({ id, handle, path, args }: any) => {
  try {
    const owner = path.slice(0, -1).reduce((held, name) => held[name], objects[handle]);
    process.send!({ id, ...describe(await owner[path.at(-1)](...args)) });
  } catch (error: any) {
    process.send!({ id, error: error?.stack ?? JSON.stringify(error) });
  }
});

process.on('disconnect', () => process.exit());

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';

import { QueryView } from '@/components/ui/QueryView';

import { REFRESH_GRACE_MS, usePolledQuery } from '../polling';

const INTERVAL = 30_000;

function Polled({ load }) {
  const query = usePolledQuery({ queryKey: ['value'], queryFn: load, refetchInterval: INTERVAL });
  return <QueryView query={query}>{() => null}</QueryView>;
}

/** Each refresh hangs until `answer` is called. */
function show(age) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryData(['value'], 1, { updatedAt: Date.now() - age });
  let resolve;
  render(
    <QueryClientProvider client={client}>
      <Polled load={() => new Promise((given) => (resolve = given))} />
    </QueryClientProvider>,
  );
  return { answer: () => resolve(1) };
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const asOf = () => screen.queryByText(/as of/);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('says "as of" while a refresh hangs past its time, and stops when it answers', async () => {
  const { answer } = show(0);
  await pass(INTERVAL + REFRESH_GRACE_MS - 1);
  expect(asOf()).toBeNull();
  await pass(1);
  expect(asOf()).toBeTruthy();
  answer();
  await pass(10);
  expect(asOf()).toBeNull();
});

it('does not wait a whole interval when it opens on an old value', async () => {
  show(3_600_000);
  await pass(1000);
  expect(asOf()).toBeTruthy();
});

import { onlineManager, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppText } from '../AppText';
import { QueryView } from '../QueryView';
import { CallFailure } from '@/lib/api/failure';

const EMPTY = { icon: 'list-outline', title: 'Nothing yet.' };
const failing = () => Promise.reject(new CallFailure('timeout'));

function Names({ load }) {
  const query = useQuery({ queryKey: ['names'], queryFn: load, retry: false });
  return (
    <QueryView query={query} isEmpty={(names) => names.length === 0} empty={EMPTY}>
      {(names) => <AppText>{names.join()}</AppText>}
    </QueryView>
  );
}

function show(load, cached) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryData(['names'], cached);
  render(
    <QueryClientProvider client={client}>
      <Names load={load} />
    </QueryClientProvider>,
  );
}

beforeEach(() => onlineManager.setOnline(true));

it('shows a spinner, then the empty state', async () => {
  show(async () => []);
  expect(screen.getByLabelText('Loading')).toBeTruthy();
  expect(await screen.findByText('Nothing yet.')).toBeTruthy();
});

it('draws a failure as an error, never as the empty state, and retries', async () => {
  show(jest.fn().mockImplementationOnce(failing).mockResolvedValue(['Ada']));
  await screen.findByText(/^The server took too long/);
  expect(screen.queryByText('Nothing yet.')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Ada')).toBeTruthy();
});

it('does not spin for ever when offline with nothing cached', async () => {
  onlineManager.setOnline(false);
  show(async () => ['Ada']);
  expect(await screen.findByText('You are offline')).toBeTruthy();
});

it('keeps cached data, with one quiet line, when the refresh fails', async () => {
  show(failing, ['Ada']);
  await screen.findByText(/^Could not refresh\. Shown as of /);
  expect(screen.getByText('Ada')).toBeTruthy();
});

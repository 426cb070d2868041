import { TEXT_LIMITS } from '@rpg/contract/text';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { showNews, showToast } from '@/lib/toast';
import { looseText } from '@/testing/loose-text';

import { Field } from '../Field';
import { LoadingState } from '../LoadingState';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { ToastHost } from '../ToastHost';

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
    {children}
  </SafeAreaInsetsContext>
);

it('counts a field by code points, without the spaces around the text', () => {
  render(<Field label="Message" value={` ${'😀'.repeat(300)} `} limit={TEXT_LIMITS.chat} />);
  expect(screen.getByText('300 / 300')).toBeTruthy();
});

it('shows a password only after the eye is pressed', () => {
  render(<Field label="Password" value="secret" secret />);
  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(true);
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(false);
});

it('names a switch and a spinner, and announces an error, by the props that a phone reads', () => {
  render(
    <>
      <SwitchRow label="Live stream" value />
      <LoadingState />
      <Field label="Subject" value="" error="Write something first." />
    </>,
  );
  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Live stream');
  expect(screen.getByLabelText('Loading')).toHaveProp('accessibilityLabel', 'Loading');
  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it('ignores a press on a busy button', () => {
  const onPress = jest.fn();
  render(<PillButton label="Send" busy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(onPress).not.toHaveBeenCalled();
});

it('keeps all the text of a sheet inside Text, as a phone demands', () => {
  render(<Sheet visible title="Report" onClose={() => {}} />, { wrapper });
  expect(screen.getByRole('heading', { name: 'Report' })).toBeTruthy();
  expect(looseText(screen.toJSON())).toEqual([]);
});

it('shows a toast once, above an open sheet, and keeps it when the sheet closes', () => {
  const retry = jest.fn();
  const app = (open) => (
    <>
      <Sheet visible={open} title="Report" onClose={() => {}} />
      <ToastHost />
    </>
  );
  render(app(false), { wrapper });
  screen.rerender(app(true));
  act(() => showToast('Not sent.', { retry }));
  expect(screen.getAllByText('Not sent.')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not sent.')).toBeTruthy();

  screen.rerender(app(false));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(retry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Not sent.')).not.toBeOnTheScreen();
});

it('keeps news from moving the buttons of an open sheet, and shows it afterwards', () => {
  const app = (open) => (
    <>
      <Sheet visible={open} title="Report" onClose={() => {}} />
      <ToastHost />
    </>
  );
  render(app(true), { wrapper });
  act(() => void showNews('Restart at nine.', () => {}));
  expect(screen.queryByText('Restart at nine.')).not.toBeOnTheScreen();

  screen.rerender(app(false));
  expect(screen.getByText('Restart at nine.')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Dismiss'));
});

it('queues toasts, with the outcome of an action ahead of news that then keeps its turn', async () => {
  render(<ToastHost />, { wrapper });
  const showing = () => screen.queryByText(/\.$/);
  let news;
  act(() => {
    news = showNews('Restart at nine.', () => {});
    showToast('Saved.');
    showToast('Not sent.', { tone: 'danger' });
    showToast('Not sent.', { tone: 'danger' });
  });
  for (const message of ['Saved.', 'Not sent.', 'Restart at nine.']) {
    expect(showing()).toHaveTextContent(message, { exact: false });
    await waitFor(() => {
      fireEvent.press(screen.getByLabelText('Dismiss'));
      expect(screen.queryByText(message)).not.toBeOnTheScreen();
    });
  }
  expect([await news, showing()]).toEqual([true, null]);
});

it('takes one of two taps that come before a button is drawn as busy', () => {
  const onPress = jest.fn();
  const buttons = () => (
    <>
      <PillButton label="Send" busy={false} onPress={onPress} />
      <IconButton icon="send" label="Post" busy={false} onPress={onPress} />
    </>
  );
  render(buttons(), { wrapper });
  for (const name of ['Send', 'Send', 'Post', 'Post'])
    fireEvent.press(screen.getByRole('button', { name }));
  expect(onPress).toHaveBeenCalledTimes(2);
  screen.rerender(buttons());
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(onPress).toHaveBeenCalledTimes(3);
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { MarkdownText } from '../MarkdownText';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const pressEveryLink = () => screen.queryAllByRole('link').forEach((link) => fireEvent.press(link));

beforeEach(() => openBrowserAsync.mockClear());

it('opens links and pictures in the in-app browser, and loads no picture itself', () => {
  render(
    <MarkdownText text={'[Shop](https://a.example/shop)\n\n![Map](https://a.example/map.png)'} />,
  );
  pressEveryLink();
  expect(openBrowserAsync.mock.calls).toEqual([
    ['https://a.example/shop'],
    ['https://a.example/map.png'],
  ]);
  expect(JSON.stringify(screen.toJSON())).not.toContain('"Image"');
});

it('links bare addresses as chat does, and no file names', () => {
  render(
    <MarkdownText text="Read README.md, then **discord.gg/abc** or https://a.example/a。下一句" />,
  );
  pressEveryLink();
  expect(openBrowserAsync.mock.calls).toEqual([
    ['https://discord.gg/abc'],
    ['https://a.example/a'],
  ]);
});

it('shows other schemes and HTML as typed', () => {
  const text = '[a](javascript:alert(1)) [b](tel:112) ![c](file:///x) <intent://x> <img src=x>';
  render(<MarkdownText text={text} />);
  expect(screen.queryAllByRole('link')).toEqual([]);
  expect(screen.getByText(text)).toBeTruthy();
});

it('numbers a list from its own start, also inside a bulleted one', () => {
  render(<MarkdownText text={'- Jobs\n\n  4. Taxi\n  5. Fishing'} />);
  expect(screen.getAllByText(/^(•|\d\.)$/).map(({ children }) => children[0])).toEqual([
    '•',
    '4.',
    '5.',
  ]);
});

import { openBrowserAsync } from 'expo-web-browser';

import { openLink } from '../open-link';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('opens a link that the keyboard capitalised, and keeps the case of its path', () => {
  openLink('Https://example.com/Watch?v=aB');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/Watch?v=aB');
});

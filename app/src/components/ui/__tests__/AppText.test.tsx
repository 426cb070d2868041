import { render, screen } from '@testing-library/react-native';

import { AppText } from '../AppText';
import { UserText } from '../UserText';

it('lets no name reverse the words after it', () => {
  render(<AppText>{'Bob\u202E · 5 min ago'}</AppText>);
  expect(screen.getByText('Bob · 5 min ago')).toBeOnTheScreen();
});

it('holds a link left to right among right-to-left words', () => {
  render(<UserText text="ראה https://example.org/א/1" />);
  expect(screen.getByRole('link')).toHaveTextContent('\u2066https://example.org/א/1\u2069');
});

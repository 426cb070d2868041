import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// A real server answers when it will, outside any `act`, which React would warn about each time.
const { error } = console;
console.error = (...words) => {
  if (!/not wrapped in act|not configured to support act/.test(String(words[0]))) error(...words);
};

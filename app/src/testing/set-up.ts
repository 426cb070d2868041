import { setMaxListeners } from 'node:events';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { installXmlHttpRequest } from './networking-system';

installXmlHttpRequest();
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
configure({ asyncUtilTimeout: 15_000 });

// Each call in flight listens to the session's end, and a launch makes more than Node's ten.
setMaxListeners(50);

// A query that settles after its test starts an hour's timer, which would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

function mute(level: 'error' | 'warn', noise: RegExp) {
  const write = console[level];
  console[level] = (...words) => noise.test(String(words[0])) || write(...words);
}

// A real server answers when it will, outside any `act`.
mute('error', /not wrapped in act|not configured to support act/);
// The drawer's library causes this one.
mute('warn', /^InteractionManager has been deprecated/);

import type { ErrorEvent, Exception, StackFrame } from '@sentry/browser';

import { deviceContexts } from './device';

type StackParser = (stack: string) => StackFrame[];

/** A stack begins with the message, and Sentry reads a line such as "at the docks" as a frame. */
function realFrames({ type, value, stacktrace }: Exception, parse?: StackParser) {
  const frames = stacktrace?.frames ?? [];
  const misread = parse?.(`${type}: ${value}`).length ?? 0;
  return frames.slice(0, Math.max(0, frames.length - misread));
}

function scrubException(exception: Exception, parse?: StackParser): Exception {
  const { type, mechanism } = exception;
  const frames = realFrames(exception, parse).map((frame) => ({
    function: frame.function,
    filename: frame.filename?.replace(/[?#].*/, ''),
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  }));
  return {
    type: type ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** Names what may leave the phone, since any other part of an event can hold a member's text. */
export function scrubEvent(event: ErrorEvent, parse?: StackParser): ErrorEvent {
  const { event_id, timestamp, platform, level, release, environment, exception } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    contexts: deviceContexts(),
    exception: { values: exception?.values?.map((one) => scrubException(one, parse)) },
  };
}

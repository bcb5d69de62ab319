/** Monday 8 March 2027, 09:00 in New York. */
export const DEFAULT_NOW = '2027-03-08T14:00:00Z';

const REAL_TIMER_FUNCTIONS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/**
 * Sets `Date` to `now`, an ISO string, and leaves the timers real. The clock
 * then runs on, because Animated reads it to finish an animation.
 */
export const setNow = now =>
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: true,
    doNotFake: REAL_TIMER_FUNCTIONS,
  });

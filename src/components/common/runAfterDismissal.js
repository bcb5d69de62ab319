const DISMISSAL_DELAY_MS = 80;

/**
 * Calls `callback` once a Dialog that was just closed has been dismissed. Until
 * then iOS neither presents another modal nor dismisses the one beneath it.
 */
export const runAfterDismissal = callback => {
  setTimeout(callback, DISMISSAL_DELAY_MS);
};

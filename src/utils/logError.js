/** Logs a handled failure by error.name alone, since a message can quote health data. */
export const logError = (operation, error) =>
  console.warn(`${operation} failed with ${error?.name}`);

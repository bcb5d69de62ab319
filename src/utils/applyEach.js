/**
 * Awaits apply(item) for each item in order. A rejection does not skip the
 * remaining items; the first one is rethrown at the end.
 */
export const applyEach = async (items, apply) => {
  const errors = [];
  for (const item of items) {
    try {
      await apply(item);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
};

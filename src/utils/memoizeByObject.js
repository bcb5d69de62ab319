/** Returns a function that calls createValue once for each object passed to it. */
export const memoizeByObject = createValue => {
  const valuesByObject = new WeakMap();
  return object => {
    if (!valuesByObject.has(object)) {
      valuesByObject.set(object, createValue(object));
    }
    return valuesByObject.get(object);
  };
};

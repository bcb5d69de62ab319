/** Returns a copy of items with the item at fromIndex moved to toIndex. */
export const moveItem = (items, fromIndex, toIndex) => {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
};

/** Returns the index of the row at fromIndex after a drag of distance points; down is positive. */
export const getDropIndex = (rowHeights, fromIndex, distance) => {
  const step = Math.sign(distance);
  let remainingDistance = Math.abs(distance);
  let index = fromIndex;
  while (remainingDistance > rowHeights[index + step] / 2) {
    index += step;
    remainingDistance -= rowHeights[index];
  }
  return index;
};

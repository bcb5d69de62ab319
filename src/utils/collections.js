/** Returns a Map from each result of getKey to its items, both in the order of items. */
export const groupByKey = (items, getKey) => {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, []);
    }
    itemsByKey.get(key).push(item);
  }
  return itemsByKey;
};

/** Returns a copy of items without item if it is present, and otherwise with it. */
export const toggleItem = (items, item) =>
  items.includes(item)
    ? items.filter(otherItem => otherItem !== item)
    : [...items, item];

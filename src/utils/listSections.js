/** Returns a header row followed by one row for each of items; no rows if items is empty. */
export const createSectionRows = (title, items) =>
  items.length === 0
    ? []
    : [
        { id: `header:${title}`, type: 'header', title },
        ...items.map(item => ({ id: item.id, type: 'item', item })),
      ];

export const getRowType = row => row.type;

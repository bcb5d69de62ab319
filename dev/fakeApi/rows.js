import { v4 as createUuid } from 'uuid';

const DEFAULT_PAGE_SIZE = 50;
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Returns the ISO instant offsetMs from now. */
export const getTimestamp = (offsetMs = 0) =>
  new Date(Date.now() + offsetMs).toISOString();

export const isInPast = timestamp => Date.parse(timestamp) <= Date.now();

export const insertRow = (rows, fields) => {
  const row = { ...fields, id: fields.id ?? createUuid() };
  rows.push(row);
  return row;
};

export const deleteRow = (rows, row) => {
  rows.splice(rows.indexOf(row), 1);
};

export const findById = (rows, id) => rows.find(row => row.id === id);

export const pickFields = (row, names) =>
  Object.fromEntries(names.map(name => [name, row[name]]));

export const sortBy = (rows, getKey) =>
  [...rows].sort(
    (left, right) =>
      Number(getKey(left) > getKey(right)) -
      Number(getKey(left) < getKey(right)),
  );

export const sortNewestFirst = rows =>
  sortBy(rows, row => Date.parse(row.createdAt)).reverse();

/** Keeps the rows whose fields equal each of the named query parameters that is set. */
export const filterByQuery = (rows, query, names) =>
  rows.filter(row =>
    names.every(name => !query[name] || row[name] === query[name]),
  );

export const createWholeList = items => ({ items, nextCursor: null });

export const createPage = (rows, { cursor = 0, limit = DEFAULT_PAGE_SIZE }) => {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: rows.slice(Number(cursor), endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
};

export const generateCode = () =>
  Array.from(
    { length: 8 },
    () => CODE_ALPHABET[Math.floor(Math.random() * CODE_ALPHABET.length)],
  ).join('');

export const normalizeCode = code => code.replace(/[\s-]/g, '').toUpperCase();

/** Assigns changes to row and returns {oldValues, newValues} of the fields that differed. */
export const applyChanges = (row, changes) => {
  const names = Object.keys(changes).filter(
    name => JSON.stringify(changes[name]) !== JSON.stringify(row[name]),
  );
  const oldValues = pickFields(row, names);
  Object.assign(row, changes);
  return { oldValues, newValues: pickFields(row, names) };
};

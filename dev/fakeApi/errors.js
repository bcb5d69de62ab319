export class HttpError extends Error {
  constructor(status, code, fields) {
    super(`Request refused with status=${status}, code=${code}`);
    this.status = status;
    this.body = { code, message: this.message, ...(fields && { fields }) };
  }
}

export const createConflictError = code => new HttpError(409, code);

export const createValidationError = fields =>
  new HttpError(422, 'validation_error', fields);

/** Returns the first row that satisfies predicate, or throws a 404. */
export const requireRow = (rows, predicate) => {
  const row = rows.find(predicate);
  if (!row) {
    throw new HttpError(404, 'not_found');
  }
  return row;
};

const REFUSAL_STATUSES = [403, 404];

/** Returns whether query has data that the server has not since refused. */
export const hasUsableData = query =>
  query.data !== undefined && !REFUSAL_STATUSES.includes(query.error?.status);

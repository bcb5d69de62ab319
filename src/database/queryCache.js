export const loadCachedQueries = async database => {
  const { rows } = await database.execute(
    'SELECT dehydrated_query FROM query_cache',
  );
  return rows.map(row => JSON.parse(row.dehydrated_query));
};

export const saveCachedQuery = (database, dehydratedQuery) =>
  database.execute(
    'INSERT OR REPLACE INTO query_cache (query_hash, dehydrated_query) VALUES (?, ?)',
    [dehydratedQuery.queryHash, JSON.stringify(dehydratedQuery)],
  );

export const deleteCachedQueries = database =>
  database.execute('DELETE FROM query_cache');

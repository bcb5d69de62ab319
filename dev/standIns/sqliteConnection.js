import { decodeBase64, encodeBase64 } from './base64';

const READ_ONLY_STATEMENT = /^\s*(SELECT|EXPLAIN|PRAGMA (?!user_version\s*=))/i;

/** Like op-sqlite, runs every statement in `sql` and binds `params` to each. */
const runSql = (database, sql, params = []) => {
  const rows = [];
  for (const statement of database.iterateStatements(sql)) {
    statement.bind(params.map(param => param ?? null));
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
  }
  return { rows, rowsAffected: database.getRowsModified() };
};

/** Keeps an in-memory sql.js database in sync with the stored `file`. */
const createPager = ({ Database, file, encryptionKey }) => {
  let database = new Database();
  let loadedContent = '';

  // Loading and exporting both reopen the database, which resets this pragma.
  const keepForeignKeys = reopenDatabase => {
    const [pragma] = runSql(database, 'PRAGMA foreign_keys').rows;
    reopenDatabase();
    database.run(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
  };

  const loadDatabase = () => {
    const content = file.read() ?? '';
    if (content === loadedContent) {
      return;
    }
    const stored = content ? JSON.parse(content) : { encryptionKey, bytes: '' };
    if (stored.encryptionKey !== encryptionKey) {
      throw new Error('file is not a database');
    }
    keepForeignKeys(() => {
      database.close();
      database = new Database(decodeBase64(stored.bytes));
    });
    loadedContent = content;
  };

  const saveDatabase = () => {
    keepForeignKeys(() => {
      const bytes = encodeBase64(database.export());
      loadedContent = JSON.stringify({ encryptionKey, bytes });
    });
    // If the write fails, the next load sees a difference and drops the change.
    file.write(loadedContent);
  };

  return {
    load: loadDatabase,
    save: saveDatabase,
    run: (sql, params) => runSql(database, sql, params),
    close: () => database.close(),
  };
};

export const openConnection = options => {
  const pager = createPager(options);
  let transactionQueue = Promise.resolve();
  let isInTransaction = false;
  let isClosed = false;

  // As in op-sqlite, a call made while a transaction is open joins it.
  const execute = async (sql, params) => {
    if (isClosed) {
      throw new Error('database is closed');
    }
    if (isInTransaction) {
      return pager.run(sql, params);
    }
    pager.load();
    const result = pager.run(sql, params);
    if (!READ_ONLY_STATEMENT.test(sql)) {
      pager.save();
    }
    return result;
  };

  const runTransaction = async runStatements => {
    if (isClosed) {
      throw new Error('database is closed');
    }
    pager.load();
    pager.run('BEGIN');
    isInTransaction = true;
    try {
      await runStatements({ execute });
      pager.run('COMMIT');
    } catch (error) {
      pager.run('ROLLBACK');
      throw error;
    } finally {
      isInTransaction = false;
    }
    pager.save();
  };

  return {
    execute,
    transaction: runStatements => {
      const result = transactionQueue.then(() => runTransaction(runStatements));
      transactionQueue = result.catch(() => {});
      return result;
    },
    close: async () => {
      isClosed = true;
      pager.close();
    },
  };
};

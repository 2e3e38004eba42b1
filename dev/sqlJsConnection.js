/** Gives an open sql.js database the interface that the phone's driver has. */
export const connectSqlJs = sqlite => {
  const withStatement = (sql, work) => {
    const statement = sqlite.prepare(sql);
    try {
      return work(statement);
    } finally {
      statement.free();
    }
  };

  const execute = async (sql, params) =>
    withStatement(sql, statement => {
      const rows = [];
      statement.bind(params);
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    });

  const executeBatch = async statements => {
    sqlite.run('BEGIN');
    try {
      for (const [sql, paramSets] of statements) {
        withStatement(sql, statement =>
          paramSets.forEach(params => statement.run(params)),
        );
      }
      sqlite.run('COMMIT');
    } catch (error) {
      sqlite.run('ROLLBACK');
      throw error;
    }
  };

  return {execute, executeBatch};
};

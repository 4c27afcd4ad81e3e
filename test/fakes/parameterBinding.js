// Each returns the `[sql, parameters]` that make sql.js bind as the platform does.

// Only three verbs bind typed values. Others go through rawQuery(String[]).
export function bindAsAndroid(sql, parameters) {
  return /^\s*(insert|update|delete)\s/i.test(sql)
    ? [sql, parameters]
    : [sql, parameters.map(value => String(value ?? ''))];
}

// Every number is a double. sql.js binds whole numbers as integers, so their
// placeholders become REAL expressions, which likewise have no affinity.
export function bindAsIos(sql, parameters) {
  let highestPosition = 0;
  const realSql = sql.replace(/'[^']*'|\?(\d*)/g, (token, digits) => {
    if (digits === undefined) {
      return token;
    }
    const position = Number(digits) || highestPosition + 1;
    highestPosition = Math.max(highestPosition, position);
    return typeof parameters[position - 1] === 'number'
      ? `(${token} + 0.0)`
      : token;
  });
  return [realSql, parameters];
}

export async function selectRecordCounts(execute) {
  const [counts] = await execute(
    `SELECT (SELECT COUNT(*) FROM items) AS itemCount,
        (SELECT COUNT(*) FROM active_loans) AS loanCount,
        (SELECT COUNT(*) FROM item_transactions) AS transactionCount,
        (SELECT COUNT(*) FROM approval_sheets) AS sheetCount`,
  );
  return counts;
}

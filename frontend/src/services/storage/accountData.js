export async function accountsWithUnsent(database) {
  return (await database.getAllAsync('SELECT DISTINCT account FROM outbox', [])).map(
    ({ account }) => account,
  );
}

export async function eraseAccountData(database, account) {
  await database.runAsync('DELETE FROM outbox WHERE account = ?', [account]);
  await database.runAsync('DELETE FROM saved WHERE account = ?', [account]);
}

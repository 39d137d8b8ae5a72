// The editor's form state, stored while the user is in another app and the system may kill this one.

export async function readDraft(connection) {
  const row = await connection.getFirstAsync('SELECT json FROM editor_draft');
  return row ? JSON.parse(row.json) : null;
}

export async function writeDraft(connection, draft) {
  await connection.runAsync('REPLACE INTO editor_draft (id, json) VALUES (1, ?)', [
    JSON.stringify(draft),
  ]);
}

export async function deleteDraft(connection) {
  await connection.execAsync('DELETE FROM editor_draft WHERE id = 1');
}

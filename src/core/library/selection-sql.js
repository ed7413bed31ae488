// SQL that expands a selection ({ fileIds, directoryIds }) to everything it contains.

/** Defines selected_directories (id) and selected_files (id) for the statement that follows it. */
const WITH_SELECTION = `
  WITH RECURSIVE selected_directories (id) AS (
    SELECT directories.id FROM json_each(?) AS ids CROSS JOIN directories ON directories.id = ids.value
    UNION
    SELECT directories.id FROM selected_directories JOIN directories ON directories.parent_id = selected_directories.id
  ),
  selected_files (id) AS (
    SELECT value FROM json_each(?)
    UNION
    SELECT id FROM files WHERE directory_id IN selected_directories
  )`

export function withSelection ({ fileIds = [], directoryIds = [] }, sql, params = []) {
  return { sql: `${WITH_SELECTION} ${sql}`, params: [JSON.stringify(directoryIds), JSON.stringify(fileIds), ...params] }
}

export function querySelection (database, selection, selectSql, selectParams) {
  const { sql, params } = withSelection(selection, selectSql, selectParams)
  return database.query(sql, params)
}

/** In name order. The ids arrive as one JSON value, because the JavaScript thread would build an object for each row. */
export async function listSelectedFileIds (database, selection) {
  const [{ ids }] = await querySelection(database, selection, 'SELECT json_group_array(id ORDER BY sort_key) AS ids FROM files WHERE id IN selected_files')
  return JSON.parse(ids)
}

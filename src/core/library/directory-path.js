// The SQL expression for the path of the directory of a row with the alias `files`, below the root: "Work / Finance".

import { ROOT_DIRECTORY_ID } from './system-directories.js'

export const DIRECTORY_PATH_SQL = `(
  WITH RECURSIVE ancestors (parent_id, path) AS (
    SELECT parent_id, name FROM directories WHERE id = files.directory_id
    UNION ALL
    SELECT parent.parent_id, parent.name || ' / ' || path FROM ancestors JOIN directories AS parent ON parent.id = ancestors.parent_id
  )
  SELECT path FROM ancestors WHERE parent_id = '${ROOT_DIRECTORY_ID}' LIMIT 1
)`

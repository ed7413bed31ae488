// The statements that create and name items. They compute every key that derives from a name.

import { buildNameTokens } from '#src/core/search/name-tokens.js'

import { getExtension, getNameKey, getSortKey } from './names.js'

const TABLE_NAMES = { file: 'files', directory: 'directories' }

// Each builder takes many rows with the same columns: preparing a statement compiles all of its table's triggers.
function buildInsert (tableName, rows) {
  const columnNames = Object.keys(rows[0])
  const placeholders = `(${columnNames.map(() => '?')})`
  return { sql: `INSERT INTO ${tableName} (${columnNames}) VALUES ${rows.map(() => placeholders)}`, params: rows.flatMap(Object.values) }
}

/** Each of `rows` is { id, ...columns }. */
export function buildUpdate (kind, rows) {
  const tableName = TABLE_NAMES[kind]
  const assignments = Object.keys(rows[0]).filter(name => name !== 'id').map(name => `${name} = change.value ->> '${name}'`)
  return {
    sql: `UPDATE ${tableName} SET ${assignments} FROM json_each(?) AS change WHERE ${tableName}.id = change.value ->> 'id'`,
    params: [JSON.stringify(rows)]
  }
}

export function getNameColumns ({ kind, name }) {
  const columns = { name, name_key: getNameKey(name), sort_key: getSortKey(name) }
  return kind === 'file' ? { ...columns, name_tokens: buildNameTokens(name), extension: getExtension(name) } : columns
}

export function getFormatColumns ({ format, mimeType, typeGroup }) {
  return { format, mime_type: mimeType, type_group: typeGroup }
}

export function buildDirectoriesInsert (directories) {
  return buildInsert('directories', directories.map(({ id, parentId, name, isVault, createdAt }) => ({
    id,
    parent_id: parentId,
    ...getNameColumns({ kind: 'directory', name }),
    is_vault: Number(isVault),
    created_at: createdAt
  })))
}

export function buildFilesInsert (files) {
  return buildInsert('files', files.map(file => ({
    id: file.id,
    directory_id: file.directoryId,
    ...getNameColumns({ kind: 'file', name: file.name }),
    ...getFormatColumns(file),
    size_bytes: file.sizeBytes,
    relative_path: file.relativePath,
    created_at: file.createdAt,
    modified_at: file.modifiedAt,
    imported_from: file.importedFrom,
    is_vault: Number(file.isVault)
  })))
}

export function buildPendingImportsInsert (pendingImports) {
  return buildInsert('pending_imports', pendingImports.map(pendingImport => ({
    id: pendingImport.id,
    relative_path: pendingImport.relativePath,
    target_directory_id: pendingImport.targetDirectoryId,
    display_name: pendingImport.name,
    imported_from: pendingImport.importedFrom,
    created_at: pendingImport.createdAt,
    modified_at: pendingImport.modifiedAt
  })))
}

export function buildPendingImportsDelete (pendingImports) {
  return {
    sql: 'DELETE FROM pending_imports WHERE id IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(pendingImports.map(({ id }) => id))]
  }
}

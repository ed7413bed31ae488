// The statements that create and name items. They compute every key that derives from a name.

import { buildNameTokens } from '#src/core/search/name-tokens.js'

import { getExtension, getNameKey, getSortKey } from './names.js'

function buildInsert (table, columns) {
  const columnNames = Object.keys(columns)
  return { sql: `INSERT INTO ${table} (${columnNames}) VALUES (${columnNames.map(() => '?')})`, params: Object.values(columns) }
}

export function buildUpdate ({ kind, id }, columns) {
  const assignments = Object.keys(columns).map(columnName => `${columnName} = ?`)
  return { sql: `UPDATE ${kind === 'file' ? 'files' : 'directories'} SET ${assignments} WHERE id = ?`, params: [...Object.values(columns), id] }
}

export function getNameColumns ({ kind, name }) {
  const columns = { name, name_key: getNameKey(name), sort_key: getSortKey(name) }
  return kind === 'file' ? { ...columns, name_tokens: buildNameTokens(name), extension: getExtension(name) } : columns
}

export function getFormatColumns ({ format, mimeType, typeGroup }) {
  return { format, mime_type: mimeType, type_group: typeGroup }
}

export function buildDirectoryInsert ({ id, parentId, name, isVault, createdAt }) {
  return buildInsert('directories', {
    id,
    parent_id: parentId,
    ...getNameColumns({ kind: 'directory', name }),
    is_vault: Number(isVault),
    created_at: createdAt
  })
}

export function buildFileInsert (file) {
  return buildInsert('files', {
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
  })
}

export function buildPendingImportInsert (pendingImport) {
  return buildInsert('pending_imports', {
    id: pendingImport.id,
    relative_path: pendingImport.relativePath,
    target_directory_id: pendingImport.targetDirectoryId,
    display_name: pendingImport.name,
    imported_from: pendingImport.importedFrom,
    created_at: pendingImport.createdAt,
    modified_at: pendingImport.modifiedAt
  })
}

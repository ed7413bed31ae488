// Turns database rows into the records that the rest of the app uses.

export function toFile (row) {
  return {
    kind: 'file',
    id: row.id,
    directoryId: row.directory_id,
    name: row.name,
    extension: row.extension,
    format: row.format,
    mimeType: row.mime_type,
    typeGroup: row.type_group,
    sizeBytes: row.size_bytes,
    relativePath: row.relative_path,
    sha256: row.sha256,
    createdAt: row.created_at,
    modifiedAt: row.modified_at,
    importedFrom: row.imported_from,
    isVault: row.is_vault === 1,
    durationMs: row.duration_ms,
    positionMs: row.position_ms,
    width: row.width,
    height: row.height,
    thumbnailState: row.thumbnail_state,
    indexState: row.index_state
  }
}

export function toDirectory (row) {
  return {
    kind: 'directory',
    id: row.id,
    parentId: row.parent_id,
    name: row.name,
    isVault: row.is_vault === 1,
    isSystem: row.is_system === 1,
    createdAt: row.created_at,
    fileCount: row.file_count,
    sizeBytes: row.size_bytes
  }
}

/** The id of the directory that holds a file or a directory. */
export const getParentId = item => item.directoryId ?? item.parentId

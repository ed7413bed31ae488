// An audio file's tags and cover art, read once and then served from the database and the cache.

import { writeDerivedFile } from '#src/core/library/derived-files.js'
import { updateFileMetadata } from '#src/core/library/update-file-metadata.js'

import { readTags } from './read-tags.js'

const COLUMN_NAMES = {
  title: 'title',
  artist: 'artist',
  album: 'album',
  sampleRateHz: 'sample_rate_hz',
  bitDepth: 'bit_depth',
  bitsPerSecond: 'bits_per_second'
}
const FIELDS = Object.keys(COLUMN_NAMES)

// The image decoders go by content, so a PNG cover may have this name too.
const COVER_ART_NAME = 'cover.jpg'

// Resolves with null when the tags are unreadable: the media engine may still play the file.
function readFileTags ({ fileSystem, paths }, file, options) {
  const source = { path: paths.getFilePath(file), sizeBytes: file.sizeBytes, mimeType: file.mimeType }
  return readTags(fileSystem, source, options).catch(() => null)
}

async function storeTags (library, file, tags) {
  // Selecting from the view inserts nothing for a file that is in the vault or has been deleted.
  const sql = `INSERT OR REPLACE INTO audio_tags (file_id, ${Object.values(COLUMN_NAMES).join(', ')})
    SELECT id, ${FIELDS.map(() => '?').join(', ')} FROM non_vault_files WHERE id = ?`
  await library.database.executeBatch([{ sql, params: [...FIELDS.map(field => tags[field]), file.id] }])
  if (!file.durationMs && tags.durationMs) await updateFileMetadata(library, { fileId: file.id, durationMs: tags.durationMs })
}

// Each field is null where the file does not state it.
export async function loadAudioTags (library, { file }) {
  const [row] = await library.database.query('SELECT * FROM audio_tags WHERE file_id = ?', [file.id])
  const tags = row ? null : await readFileTags(library, file, { skipsPicture: true })
  if (tags) await storeTags(library, file, tags)
  return {
    ...Object.fromEntries(FIELDS.map(field => [field, row?.[COLUMN_NAMES[field]] ?? tags?.[field] ?? null])),
    durationMs: file.durationMs || tags?.durationMs || null
  }
}

export async function loadCoverArtPath (library, { file }) {
  const { fileSystem, paths } = library
  const outputPath = paths.getDerivedPath(file, COVER_ART_NAME)
  if (await fileSystem.exists(outputPath)) return outputPath

  const picture = (await readFileTags(library, file))?.picture
  if (!picture) return null
  const write = temporaryPath => fileSystem.writeBytes(temporaryPath, picture.bytes)
  await writeDerivedFile(library, { file, outputPath, write })
  return outputPath
}

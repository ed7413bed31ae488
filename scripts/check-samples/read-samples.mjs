// Reads a sample directory: MANIFEST.tsv, and case tables beside it.

import { existsSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'

/** Returns the rows as objects keyed by the header, or none when the table does not exist. */
export function readTable (sampleDirectory, tableName) {
  const path = join(sampleDirectory, `${tableName}.tsv`)
  if (!existsSync(path)) return []
  const [header, ...rows] = readFileSync(path, 'utf8').split(/\r?\n/).filter(line => line !== '').map(line => line.split('\t'))
  return rows.map(row => Object.fromEntries(header.map((columnName, index) => [columnName, row[index] ?? ''])))
}

/** Returns [{ name, path, expected }] for the manifest's files in one subdirectory. */
export function readSamples (sampleDirectory, sampleType) {
  return readTable(sampleDirectory, 'MANIFEST')
    .filter(row => row.file.startsWith(`${sampleType}/`))
    .map(row => ({ name: basename(row.file), path: join(sampleDirectory, row.file), expected: JSON.parse(row.expected) }))
}

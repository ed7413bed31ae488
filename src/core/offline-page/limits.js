// Size and time limits of the offline page. docs/documents.md lists them for users.

import { AppError } from '../errors.js'

export const MEGABYTE = 1_000_000

// The most that one bridge message carries.
export const MAX_READ_BYTES = 256 * 1024

// The most that the page holds of a file that must be parsed whole.
export const MAX_INPUT_BYTES = 100 * MEGABYTE

// The sum of the entries of a DOCX, XLSX or PPTX package.
export const MAX_UNPACKED_BYTES = 400 * MEGABYTE

// A larger workbook is refused; larger CSV, TSV and Markdown files open as plain text.
export const MAX_TABLE_BYTES = 25 * MEGABYTE
export const MAX_MARKDOWN_BYTES = 2 * MEGABYTE
export const MAX_HIGHLIGHT_BYTES = MEGABYTE
export const MAX_COLUMN_COUNT = 1000

// Excel's own limit. One unmatched quote can make the rest of a CSV file a single value.
export const MAX_CELL_LENGTH = 32_767

export const DEFAULT_TIMEOUT_MS = 60_000

export function assertInputSize (sizeBytes, maxSizeBytes = MAX_INPUT_BYTES) {
  if (sizeBytes <= maxSizeBytes) return
  throw new AppError('TOO_LARGE', `assertInputSize: sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`, {
    userMessage: `Sheaf previews files of this type up to ${maxSizeBytes / MEGABYTE} MB.`
  })
}

// Every operation by name. A module, with its libraries, loads when its operation first runs.
// An operation is `async (bytes, options) => result`, exported under the operation's name.

import { AppError } from '#src/core/errors.js'

// An operation runs in the Worker, where a timeout can stop it, unless it has `requiresDom: true`.
const OPERATIONS = {
  decodeEntryNames: { load: () => import('./decode-entry-names.js') },
  buildIndexChunks: { load: () => import('./build-index-chunks.js') },
  decodeText: { load: () => import('./decode-text.js') },
  openOfficeFile: { load: () => import('./open-office-file.js') },
  convertDocx: { load: () => import('./convert-docx.js') },
  convertMarkdown: { load: () => import('./convert-markdown.js') },
  convertRtf: { load: () => import('./convert-rtf.js') },
  highlightLines: { load: () => import('./highlight-lines.js') },
  readDelimitedText: { load: () => import('./read-delimited-text.js') },
  readOfficeText: { load: () => import('./read-office-text.js') },
  readSubtitles: { load: () => import('./read-subtitles.js') },
  readWorkbook: { load: () => import('./read-workbook.js') },
  rasterizeImage: { load: () => import('./rasterize-image.js'), requiresDom: true },
  rasterizeSvg: { load: () => import('./rasterize-svg.js'), requiresDom: true }
}

function getOperation (operationName) {
  if (Object.hasOwn(OPERATIONS, operationName)) return OPERATIONS[operationName]
  throw new AppError('UNKNOWN_OPERATION', `getOperation: no operation is named "${operationName}"`)
}

export function requiresDom (operationName) {
  return getOperation(operationName).requiresDom === true
}

export async function runOperation ({ operationName, bytes, options }) {
  const operationModule = await getOperation(operationName).load()
  return operationModule[operationName](bytes, options)
}

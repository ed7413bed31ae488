// The text of each slide of a PowerPoint 97-2003 file, read from its records as [MS-PPT] defines them.

import { createDataView, openCompoundFile } from './compound-file.js'

const HEADER_BYTES = 8
const CONTAINER_VERSION = 0xf
const MAX_NESTING_DEPTH = 32
const SLIDE_PERSIST_ATOM = 1011
const SLIDE_LIST_WITH_TEXT = 4080
const TEXT_ENCODINGS_BY_RECORD_TYPE = { 4000: 'utf-16le', 4008: 'windows-1252' }

function readRecord (view, offset) {
  const versionAndInstance = view.getUint16(offset, true)
  const start = offset + HEADER_BYTES
  return {
    isContainer: (versionAndInstance & 0xf) === CONTAINER_VERSION,
    instance: versionAndInstance >> 4,
    type: view.getUint16(offset + 2, true),
    start,
    end: Math.min(start + view.getUint32(offset + 4, true), view.byteLength)
  }
}

function listChildren (view, container) {
  const children = []
  for (let offset = container.start; offset + HEADER_BYTES <= container.end; offset = children.at(-1).end) {
    const child = readRecord(view, offset)
    children.push({ ...child, end: Math.min(child.end, container.end) })
  }
  return children
}

function listTexts (view, record, depth = 0) {
  if (record.isContainer && depth < MAX_NESTING_DEPTH) return listChildren(view, record).flatMap(child => listTexts(view, child, depth + 1))
  const encoding = TEXT_ENCODINGS_BY_RECORD_TYPE[record.type]
  if (encoding === undefined) return []
  const text = new TextDecoder(encoding).decode(new Uint8Array(view.buffer, view.byteOffset + record.start, record.end - record.start))
  // A lone asterisk stands for a field such as the slide number.
  return text === '*' ? [] : [text.replace(/[\r\v]/g, '\n')]
}

// Each save appends an edit whose directory supersedes the offsets of earlier edits.
function readPersistOffsets (view, latestEditOffset) {
  const offsetsById = new Map()
  const visitedOffsets = new Set([0])
  for (let editOffset = latestEditOffset; !visitedOffsets.has(editOffset); editOffset = view.getUint32(editOffset + 16, true)) {
    visitedOffsets.add(editOffset)
    const directory = readRecord(view, view.getUint32(editOffset + 20, true))
    for (let offset = directory.start; offset < directory.end;) {
      const entry = view.getUint32(offset, true)
      const firstId = entry & 0xfffff
      offset += 4
      for (let id = firstId; id < firstId + (entry >>> 20); id++, offset += 4) {
        if (!offsetsById.has(id)) offsetsById.set(id, view.getUint32(offset, true))
      }
    }
  }
  return offsetsById
}

export function readPptSections (bytes) {
  const getStream = openCompoundFile(bytes)
  const view = createDataView(getStream('PowerPoint Document'))
  const latestEditOffset = createDataView(getStream('Current User')).getUint32(16, true)
  const offsetsById = readPersistOffsets(view, latestEditOffset)

  function readPersistedRecord (idOffset) {
    const id = view.getUint32(idOffset, true)
    if (!offsetsById.has(id)) throw new Error(`readPptSections: persist id ${id} is not in the directory`)
    return readRecord(view, offsetsById.get(id))
  }

  // Instance 0 lists the slides in order, each followed by its placeholders' text; others list masters and notes.
  const slideList = listChildren(view, readPersistedRecord(latestEditOffset + 24))
    .find(({ type, instance }) => type === SLIDE_LIST_WITH_TEXT && instance === 0)
  const slides = []
  for (const record of slideList ? listChildren(view, slideList) : []) {
    if (record.type === SLIDE_PERSIST_ATOM) slides.push({ placeholderTexts: [], shapeTexts: listTexts(view, readPersistedRecord(record.start)) })
    else slides.at(-1)?.placeholderTexts.push(...listTexts(view, record))
  }
  return slides.map(({ placeholderTexts, shapeTexts }, index) => ({
    text: [...placeholderTexts, ...shapeTexts].join('\n'),
    position: { slide: index + 1 }
  }))
}

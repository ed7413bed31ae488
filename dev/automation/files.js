// Puts files into the app under test. A file is { name, content } (a string or bytes) or { path, name? }.

import { readFileSync } from 'node:fs'
import { basename } from 'node:path'

function readFile ({ path, name = basename(path), content = path ? readFileSync(path) : name }) {
  return { name, buffer: Buffer.from(content) }
}

/** Answers the system picker that `openPicker` opens. */
export async function pickFiles (page, files, openPicker) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()])
  await fileChooser.setFiles(files.map(file => ({ ...readFile(file), mimeType: 'application/octet-stream' })))
}

/** Imports the files without the interface, into Inbox by default. Returns their records. */
export function seedFiles (page, files, { directoryId } = {}) {
  const encodedFiles = files.map(readFile).map(({ name, buffer }) => ({ name, base64: buffer.toString('base64') }))
  return page.evaluate(request => window.sheaf.importFiles(request), { files: encodedFiles, directoryId })
}

export function seedDirectory (page, name, { parentId } = {}) {
  return page.evaluate(request => window.sheaf.createDirectory(request), { name, parentId })
}

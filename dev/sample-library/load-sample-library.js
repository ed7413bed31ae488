// Imports files/ into the preview's library, with its directories, import dates and collections.

import dayjs from 'dayjs'

import { addCollectionFiles } from '#src/core/collections/collection-files.js'
import { createCollection } from '#src/core/collections/edit-collections.js'
import { createDirectory } from '#src/core/library/create-directory.js'
import { importFiles } from '#src/core/library/import-files.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'

const URLS_BY_PATH = import.meta.glob('./**/*', { base: './files', query: '?url&no-inline', import: 'default', eager: true })

// A path takes the age of the first entry that it starts with.
const AGES_IN_DAYS = [
  ['Inbox/Q3', 0],
  ['Inbox/Coast', 0],
  ['Inbox/DSC', 0],
  ['Inbox/brand', 1],
  ['Inbox/migrate', 1],
  ['Inbox/Budget', 4],
  ['Inbox/', 9],
  ['Films/', 2],
  ['Work/Notes/', 3],
  ['Work/scripts/', 6],
  ['Clients/Fjord shoot/', 12],
  ['Work/', 20],
  ['Music/', 45],
  ['Clients/', 400]
]

const COLLECTIONS = {
  'Tax 2026': ['Clients/Fjord shoot/Invoice.pdf', 'Work/Finance/expenses.csv', 'Work/Finance/Quarterly forecast.xlsx'],
  'Portfolio picks': ['DSC_11.jpg', 'DSC_2.jpg', 'Reel v3.mov', 'IMG_204.jpg', 'Title.png'].map(name => `Clients/Fjord shoot/${name}`),
  'Reading list': ['Inbox/Q3 board report.pdf', 'Clients/Harbour ferries/Proposal.docx', 'Work/Launch plan.pptx', 'Work/Notes/planning.md']
}

// The time of day is a fraction of the time since midnight, so that no date lies in the future.
function getImportTime (path, dayFraction) {
  const [, ageInDays] = AGES_IN_DAYS.find(([prefix]) => path.startsWith(prefix))
  const midnight = dayjs().startOf('day')
  return midnight.subtract(ageInDays, 'day').valueOf() + Math.floor(dayjs().diff(midnight) * dayFraction)
}

async function fetchSamples () {
  const samples = await Promise.all(Object.entries(URLS_BY_PATH).map(async ([modulePath, url], index, entries) => {
    const path = modulePath.slice('./'.length)
    const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer())
    return { path, bytes, createdAt: getImportTime(path, 0.4 + 0.6 * index / entries.length) }
  }))
  return samples.sort((first, second) => first.createdAt - second.createdAt)
}

async function resolveDirectoryId (library, names, directoryIdsByPath) {
  const path = names.join('/')
  if (!directoryIdsByPath.has(path)) {
    const parentId = await resolveDirectoryId(library, names.slice(0, -1), directoryIdsByPath)
    directoryIdsByPath.set(path, (await createDirectory(library, { parentId, name: names.at(-1) })).id)
  }
  return directoryIdsByPath.get(path)
}

export async function loadSampleLibrary (library) {
  const directoryIdsByPath = new Map([['', ROOT_DIRECTORY_ID], ['Inbox', INBOX_DIRECTORY_ID]])
  const fileIdsByPath = new Map()

  for (const { path, bytes, createdAt } of await fetchSamples()) {
    const backdatedLibrary = { ...library, getTime: () => createdAt }
    const names = path.split('/')
    const { fileIds } = await importFiles(backdatedLibrary, {
      sources: [{ name: names.at(-1), modifiedAt: createdAt, writeTo: outputPath => library.fileSystem.writeBytes(outputPath, bytes) }],
      targetDirectoryId: await resolveDirectoryId(backdatedLibrary, names.slice(0, -1), directoryIdsByPath),
      importedFrom: 'picker'
    })
    fileIdsByPath.set(path, fileIds[0])
  }

  for (const [name, paths] of Object.entries(COLLECTIONS)) {
    const collection = await createCollection(library, { name })
    await addCollectionFiles(library, { collectionId: collection.id, fileIds: paths.map(path => fileIdsByPath.get(path)) })
  }
}

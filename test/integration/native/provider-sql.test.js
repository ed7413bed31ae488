// The SQL resources of the file providers and the share targets' directory list, on the real schema.

import { readdirSync, readFileSync } from 'node:fs'

import { deleteItems } from '#src/core/library/delete-items.js'
import { importFiles } from '#src/core/library/import-files.js'
import { moveItems } from '#src/core/library/move-items.js'
import { renameItem } from '#src/core/library/rename-item.js'
import { INBOX_DIRECTORY_ID, ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { updateFileMetadata } from '#src/core/library/update-file-metadata.js'
import { createTestDirectory, createTestLibrary, createTestSource, importTestFile } from '#test/support/create-test-library.js'
import { createTestPlatform } from '#test/support/create-test-platform.js'

const SQL_DIRECTORY = 'src/core/database/sql'

let library

const readResource = name => readFileSync(`${SQL_DIRECTORY}/${name}.sql`, 'utf8')

// Native code binds every value as text.
const queryResource = (name, ...params) => library.database.query(readResource(name), params.map(String))

const listChildNames = async directoryId => (await queryResource('select-provider-children', directoryId, -1, '', 100)).map(row => row.name)
const getSequence = async () => (await queryResource('select-provider-anchor', ROOT_DIRECTORY_ID))[0].sequence
const listChangedIds = async sequence => (await queryResource('select-provider-changes', sequence, 100)).map(row => row.item_id)

function moveSelection ({ fileIds = [], directoryIds = [] }, targetDirectoryId) {
  return moveItems(library, { selection: { fileIds, directoryIds }, targetDirectoryId })
}

beforeEach(async () => {
  library = await createTestLibrary()
  library.isVaultUnlocked = true
})

describe('items', () => {
  test('describes a file by its display name and its stored path', async () => {
    const file = await importTestFile(library, { name: 'Résumé #1.txt', content: 'hello' })

    expect(await queryResource('select-provider-item', file.id)).toEqual([{
      id: file.id,
      parent_id: INBOX_DIRECTORY_ID,
      name: 'Résumé #1.txt',
      is_directory: 0,
      mime_type: 'text/plain',
      size_bytes: 5,
      relative_path: file.relativePath,
      created_at: file.createdAt,
      modified_at: file.modifiedAt
    }])
  })

  test('returns each child once across pages, also when creation times are equal', async () => {
    const directories = [await createTestDirectory(library, 'A', INBOX_DIRECTORY_ID), await createTestDirectory(library, 'B', INBOX_DIRECTORY_ID)]
    const sources = Array.from({ length: 21 }, (_, index) => createTestSource(library, { name: `${index}.txt` }))
    const { fileIds } = await importFiles(library, { sources, targetDirectoryId: INBOX_DIRECTORY_ID, importedFrom: 'picker' })
    await library.database.executeBatch([{ sql: 'UPDATE files SET created_at = 1000 + row_id % 2' }])

    const pages = [await queryResource('select-provider-children', INBOX_DIRECTORY_ID, -1, '', 5)]
    while (pages.at(-1).length === 5) {
      const lastRow = pages.at(-1).at(-1)
      pages.push(await queryResource('select-provider-children', INBOX_DIRECTORY_ID, lastRow.created_at, lastRow.id, 5))
    }

    expect(pages.map(page => page.length)).toEqual([5, 5, 5, 5, 3])
    expect(pages.flat().map(row => row.id).sort()).toEqual([...fileIds, ...directories.map(({ id }) => id)].sort())
  })

  test('finds an ancestor at any depth, and no other directory', async () => {
    const work = await createTestDirectory(library, 'Work')
    const drafts = await createTestDirectory(library, 'Drafts', work.id)
    const file = await importTestFile(library, { name: 'a.txt', directoryId: drafts.id })

    expect(await queryResource('select-provider-ancestor', file.id, work.id)).toHaveLength(1)
    expect(await queryResource('select-provider-ancestor', file.id, INBOX_DIRECTORY_ID)).toHaveLength(0)
  })

  test.each(readdirSync(SQL_DIRECTORY).filter(name => /^select-(provider|target)/.test(name)))('%s scans no table', async fileName => {
    const sql = readResource(fileName.replace('.sql', ''))
    const plan = await library.database.query(`EXPLAIN QUERY PLAN\n${sql}`, sql.match(/\?/g).map(() => '1'))

    expect(plan.map(step => step.detail).filter(detail => /^SCAN (files|directories|provider_changes)/.test(detail))).toEqual([])
  })
})

describe('share targets', () => {
  test('lists Inbox first, then the tree depth first in natural order', async () => {
    const tenth = await createTestDirectory(library, 'Album 10')
    const second = await createTestDirectory(library, 'Album 2')
    await createTestDirectory(library, 'Scans', second.id)
    await createTestDirectory(library, 'Art', tenth.id)

    const rows = await queryResource('select-target-directories', ROOT_DIRECTORY_ID)

    expect(rows.map(row => `${row.depth} ${row.name}`)).toEqual(['0 Inbox', '0 Album 2', '1 Scans', '0 Album 10', '1 Art'])
  })

  test('finds the library only after the first launch', async () => {
    const { database } = await createTestPlatform()

    expect(await database.query(readResource('select-library-exists'))).toHaveLength(0)
    expect(await queryResource('select-library-exists')).toHaveLength(1)
  })
})

describe('vault', () => {
  test('hides a directory and its contents once they move to the vault', async () => {
    const directory = await createTestDirectory(library, 'Private')
    const file = await importTestFile(library, { name: 'passport.txt', directoryId: directory.id })

    await moveSelection({ directoryIds: [directory.id] }, VAULT_DIRECTORY_ID)

    for (const id of [VAULT_DIRECTORY_ID, directory.id, file.id]) {
      expect(await queryResource('select-provider-item', id)).toEqual([])
      expect(await listChildNames(id)).toEqual([])
    }
    expect(await listChildNames(ROOT_DIRECTORY_ID)).toEqual(['Inbox'])
    expect(await queryResource('select-provider-ancestor', file.id, directory.id)).toEqual([])
    expect(await queryResource('select-target-directories', ROOT_DIRECTORY_ID)).toHaveLength(1)
  })

  test.each([
    ['into', ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID],
    ['out of', VAULT_DIRECTORY_ID, ROOT_DIRECTORY_ID]
  ])('records every descendant of a directory that moves %s the vault', async (_, parentId, targetDirectoryId) => {
    const directory = await createTestDirectory(library, 'Private', parentId)
    const child = await createTestDirectory(library, 'Scans', directory.id)
    const file = await importTestFile(library, { name: 'passport.txt', directoryId: child.id })
    const sequence = await getSequence()

    await moveSelection({ directoryIds: [directory.id] }, targetDirectoryId)

    expect((await listChangedIds(sequence)).sort()).toEqual([directory.id, child.id, file.id].sort())
  })

  test('records nothing that happens inside the vault', async () => {
    const sequence = await getSequence()
    const file = await importTestFile(library, { name: 'a.txt', directoryId: VAULT_DIRECTORY_ID })
    await renameItem(library, { kind: 'file', id: file.id, name: 'b.txt' })
    await deleteItems(library, { selection: { fileIds: [file.id], directoryIds: [] } })

    expect(await listChangedIds(sequence)).toEqual([])
  })
})

describe('changes', () => {
  test('lists every item once from sequence 0', async () => {
    const directory = await createTestDirectory(library, 'Work')
    const file = await importTestFile(library, { name: 'a.txt' })
    await renameItem(library, { kind: 'directory', id: directory.id, name: 'Projects' })

    expect(await listChangedIds(0)).toEqual([INBOX_DIRECTORY_ID, file.id, directory.id])
  })

  test.each([
    ['rename', ({ id }) => renameItem(library, { kind: 'file', id, name: 'b.txt' })],
    ['move', ({ id }, directory) => moveSelection({ fileIds: [id] }, directory.id)],
    ['move to the vault', ({ id }) => moveSelection({ fileIds: [id] }, VAULT_DIRECTORY_ID)],
    ['deletion', ({ id }) => deleteItems(library, { selection: { fileIds: [id], directoryIds: [] } })]
  ])('records the %s of a file', async (_, changeFile) => {
    const directory = await createTestDirectory(library, 'Work')
    const file = await importTestFile(library, { name: 'a.txt' })
    const sequence = await getSequence()

    await changeFile(file, directory)

    expect(await listChangedIds(sequence)).toEqual([file.id])
  })

  test('does not record a playback position', async () => {
    const file = await importTestFile(library, { name: 'a.mp3' })
    const sequence = await getSequence()

    await updateFileMetadata(library, { fileId: file.id, positionMs: 5000 })

    expect(await listChangedIds(sequence)).toEqual([])
  })

  test('continues after the last sequence of a page', async () => {
    const files = [await importTestFile(library, { name: 'a.txt' }), await importTestFile(library, { name: 'b.txt' })]

    const firstPage = await queryResource('select-provider-changes', 0, 2)

    expect(firstPage).toHaveLength(2)
    expect(await listChangedIds(firstPage[1].sequence)).toEqual([files[1].id])
  })
})

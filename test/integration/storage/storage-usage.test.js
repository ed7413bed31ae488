import { VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getStorageTotals, listLargestDirectories, listLargestFiles } from '#src/core/storage/storage-usage.js'
import { createTestDirectory, createTestLibrary, importTestFile } from '#test/support/create-test-library.js'

let library
const importBytes = (name, sizeBytes, directoryId) => importTestFile(library, { name, content: Buffer.alloc(sizeBytes, 1), directoryId })

beforeEach(async () => { library = await createTestLibrary() })

test('sums sizes by type group, largest first', async () => {
  await importBytes('a.jpg', 10)
  await importBytes('b.png', 20)
  await importBytes('c.mkv', 50)
  expect(await getStorageTotals(library)).toMatchObject({
    sizeBytes: 80,
    typeTotals: [{ typeGroup: 'video', sizeBytes: 50 }, { typeGroup: 'image', sizeBytes: 30 }]
  })
})

test('lists the 20 largest files', async () => {
  for (let sizeBytes = 1; sizeBytes <= 22; sizeBytes++) await importBytes(`${sizeBytes}.bin`, sizeBytes)
  expect((await listLargestFiles(library)).map(file => file.sizeBytes)).toEqual(Array.from({ length: 20 }, (_, index) => 22 - index))
})

test('a directory total includes its descendants', async () => {
  const films = await createTestDirectory(library, 'Films')
  const season = await createTestDirectory(library, 'Season 1', films.id)
  await importBytes('trailer.mkv', 5, films.id)
  await importBytes('episode.mkv', 100, season.id)
  await importBytes('note.txt', 50)
  expect((await listLargestDirectories(library)).map(({ parentName, name, totalBytes }) => [parentName, name, totalBytes]))
    .toEqual([[null, 'Films', 105], ['Films', 'Season 1', 100], [null, 'Inbox', 50]])
})

test('vault files appear only in vaultBytes, even while unlocked', async () => {
  library.isVaultUnlocked = true
  await importBytes('secret.jpg', 70, VAULT_DIRECTORY_ID)
  expect(await getStorageTotals(library)).toMatchObject({ sizeBytes: 0, typeTotals: [], vaultBytes: 70 })
  expect([...await listLargestFiles(library), ...await listLargestDirectories(library)]).toEqual([])
})

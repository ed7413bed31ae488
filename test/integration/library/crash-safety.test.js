import fc from 'fast-check'

import { copyItems } from '#src/core/library/copy-items.js'
import { createDirectory } from '#src/core/library/create-directory.js'
import { createLibrary } from '#src/core/library/create-library.js'
import { deleteItems } from '#src/core/library/delete-items.js'
import { getDirectory } from '#src/core/library/get-items.js'
import { importFiles } from '#src/core/library/import-files.js'
import { moveItems } from '#src/core/library/move-items.js'
import { renameItem } from '#src/core/library/rename-item.js'
import { ROOT_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getTypeTotals, sumTotals } from '#src/core/library/totals.js'
import { createTestSource, launchLibrary, listDirectoryItems, readText } from '#test/support/create-test-library.js'
import { createTestPlatform } from '#test/support/create-test-platform.js'
import { injectFault } from '#test/support/inject-faults.js'
import { createModel, FIXED_PATHS, MODEL_OPERATIONS } from '#test/support/library-model.js'

const toSelection = item => item.kind === 'file' ? { fileIds: [item.id] } : { directoryIds: [item.id] }

const LIBRARY_OPERATIONS = {
  import: (library, { target, name, content }) => (
    importFiles(library, { sources: [createTestSource(library, { name, content })], targetDirectoryId: target.id, importedFrom: 'picker' })
  ),
  createDirectory: (library, { target, name }) => createDirectory(library, { parentId: target.id, name }),
  rename: (library, { item, name }) => renameItem(library, { kind: item.kind, id: item.id, name }),
  delete: (library, { item }) => deleteItems(library, { selection: toSelection(item) }),
  copy: (library, { item, target }) => copyItems(library, { selection: toSelection(item), targetDirectoryId: target.id }),
  move: (library, { item, target }) => moveItems(library, { selection: toSelection(item), targetDirectoryId: target.id })
}

const createStepArbitrary = types => fc.record({
  type: fc.constantFrom(...types),
  name: fc.constantFrom('a.txt', 'A.TXT', '\u00e9.txt', 'e\u0301.txt', 'b'),
  content: fc.constantFrom('', 'first', 'second'),
  itemIndex: fc.nat(),
  targetIndex: fc.nat()
})
const anyStep = createStepArbitrary(Object.keys(LIBRARY_OPERATIONS))

// Every sequence starts with items on both sides of the vault boundary.
const INITIAL_STEPS = [
  { type: 'createDirectory', name: 'b', targetIndex: 0 },
  { type: 'import', name: 'a.txt', content: 'outside', targetIndex: 2 },
  { type: 'import', name: 'a.txt', content: 'inside', targetIndex: 3 }
]

async function launchUnlocked (platform) {
  return Object.assign(await launchLibrary(platform), { isVaultUnlocked: true })
}

async function readItemsByPath (library) {
  const itemsByPath = new Map()
  async function addItem (path, item) {
    itemsByPath.set(path, item)
    if (item.kind === 'file') return
    for (const child of await listDirectoryItems(library, item.id)) await addItem(`${path}/${child.name}`, child)
  }
  await addItem('Browse', await getDirectory(library, { directoryId: ROOT_DIRECTORY_ID }))
  await addItem('Vault', await getDirectory(library, { directoryId: VAULT_DIRECTORY_ID }))
  return itemsByPath
}

// Throws if a row has no bytes.
async function readAsModel (library) {
  const itemsByPath = await readItemsByPath(library)
  return new Map([...itemsByPath].map(([path, item]) => [path, item.kind === 'file' ? readText(library, item) : null]))
}

async function prepareStep (library, model, step) {
  const paths = [...model.keys()].sort()
  const itemPaths = paths.filter(path => !FIXED_PATHS.includes(path))
  const directoryPaths = paths.filter(path => model.get(path) === null)
  const itemPath = itemPaths[step.itemIndex % itemPaths.length]
  const targetPath = directoryPaths[step.targetIndex % directoryPaths.length]
  const type = itemPath === undefined && step.type !== 'createDirectory' ? 'import' : step.type
  const itemsByPath = await readItemsByPath(library)
  return {
    expectedModel: MODEL_OPERATIONS[type](model, { ...step, itemPath, targetPath }),
    run: runningLibrary => LIBRARY_OPERATIONS[type](runningLibrary, { ...step, item: itemsByPath.get(itemPath), target: itemsByPath.get(targetPath) })
  }
}

async function runSteps (steps) {
  const library = await launchUnlocked(await createTestPlatform())
  let model = createModel()
  for (const step of [...INITIAL_STEPS, ...steps]) {
    const { expectedModel, run } = await prepareStep(library, model, step)
    await run(library)
    model = expectedModel
  }
  return { library, model }
}

async function expectConsistentStore (library) {
  const files = [...await readItemsByPath(library)].filter(([, item]) => item.kind === 'file')
  const storedPaths = library.fileSystem.listFilePaths().filter(path => !path.endsWith('/space-reserve'))
  expect(storedPaths.sort()).toEqual(files.map(([, file]) => library.paths.getFilePath(file)).sort())
  for (const [path, file] of files) expect(file.relativePath.startsWith('vault/')).toBe(path.startsWith('Vault/'))
  const totals = sumTotals([...await getTypeTotals(library), ...await getTypeTotals(library, { isVault: true })])
  expect(totals.fileCount).toBe(files.length)
}

const isSubset = (model, largerModel) => [...model].every(([path, content]) => largerModel.get(path) === content)

test('random operations give the same tree as the model', async () => {
  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 5, maxLength: 15 }), async steps => {
    const { library, model } = await runSteps(steps)
    expect(await readAsModel(library)).toEqual(model)
    await expectConsistentStore(library)
  }), { seed: 1, numRuns: 40 })
})

describe.each(['crash', 'diskFull'])('with a %s at each write step', fault => {
  test.each(Object.keys(LIBRARY_OPERATIONS))('%s loses no file and leaves no stray row or bytes', async type => {
    await fc.assert(fc.asyncProperty(fc.array(anyStep, { maxLength: 4 }), createStepArbitrary([type]), async (steps, lastStep) => {
      for (let stepIndex = 0, hasFailed = true; hasFailed; stepIndex++) {
        const { library, model } = await runSteps(steps)
        const { expectedModel, run } = await prepareStep(library, model, lastStep)
        const faulty = injectFault(library.platform, { fault, stepIndex })
        await Promise.allSettled([run({ ...createLibrary(faulty.platform), paths: library.paths, isVaultUnlocked: true })])
        hasFailed = faulty.hasFailed()

        const relaunchedLibrary = await launchUnlocked(library.platform)
        const actualModel = await readAsModel(relaunchedLibrary)
        const isComplete = isSubset(expectedModel, actualModel) && isSubset(actualModel, expectedModel)
        const keepsEveryItem = isSubset(model, actualModel) && isSubset(actualModel, new Map([...model, ...expectedModel]))
        expect(isComplete || keepsEveryItem).toBe(true)
        await expectConsistentStore(relaunchedLibrary)
        await library.platform.database.close()
      }
    }), { seed: 2, numRuns: type === 'move' ? 16 : 4 })
  })
})

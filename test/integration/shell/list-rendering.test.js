// Which rows of a list render again. A row's thumbnail renders whenever the row does, so the test counts those.

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '#src/app.js'
import { addCollectionFiles } from '#src/core/collections/collection-files.js'
import { createCollection } from '#src/core/collections/edit-collections.js'
import { renameItem } from '#src/core/library/rename-item.js'
import { INBOX_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getCollectionPath, getDirectoryPath, INBOX_PATH } from '#src/hooks/route-paths.js'
import { updateSettings } from '#src/store/settings.js'
import { importTestFile } from '#test/support/create-test-library.js'
import { createTestStore } from '#test/support/create-test-store.js'

const FILE_NAMES = ['a.jpg', 'b.jpg', 'c.jpg']

const LISTS = [
  ['the Inbox', { getPath: () => INBOX_PATH }],
  ['a directory', { getPath: () => getDirectoryPath(INBOX_DIRECTORY_ID) }],
  ['a grid', { getPath: () => getDirectoryPath(INBOX_DIRECTORY_ID), viewMode: 'grid' }],
  ['a collection', { getPath: getCollectionPath }]
]

configure({ asyncUtilTimeout: 20_000 })

const findRow = name => screen.findByLabelText(new RegExp(`^${name},`))

async function renderList ({ getPath, viewMode = 'list' }) {
  const ImageView = jest.fn(() => null)
  const { store, library } = await createTestStore({ ImageView })
  const files = []
  for (const name of FILE_NAMES) files.push(await importTestFile(library, { name }))
  await library.database.executeBatch([{ sql: "UPDATE files SET thumbnail_state = 'ready', index_state = 'unsupported'", params: [] }])
  const { id: collectionId } = await createCollection(library, { name: 'Picks' })
  await addCollectionFiles(library, { collectionId, fileIds: files.map(file => file.id) })
  store.dispatch(updateSettings({ viewMode }))
  render(<App store={store} library={library} initialPath={getPath(collectionId)} />)
  for (const name of FILE_NAMES) await findRow(name)

  const hasRendered = file => ImageView.mock.calls.some(([{ path }]) => path.includes(file.id))
  return { library, files, clearRenders: () => ImageView.mockClear(), listRenderedNames: () => files.filter(hasRendered).map(file => file.name) }
}

describe.each(LISTS)('in %s', (listName, options) => {
  test('selecting one more file renders only its row', async () => {
    const { clearRenders, listRenderedNames } = await renderList(options)
    fireEvent(await findRow('a.jpg'), 'longPress')
    await screen.findByText(/^1 selected/)
    clearRenders()
    fireEvent.press(await findRow('b.jpg'))
    await screen.findByText(/^2 selected/)
    expect(listRenderedNames()).toEqual(['b.jpg'])
  })

  test('a refetch renders only the row whose file changed', async () => {
    const { library, files, clearRenders, listRenderedNames } = await renderList(options)
    clearRenders()
    await act(() => renameItem(library, { kind: 'file', id: files[0].id, name: 'z.jpg' }))
    await findRow('z.jpg')
    expect(listRenderedNames()).toEqual(['a.jpg'])
  })
})

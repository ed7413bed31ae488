import { seedDirectory } from '#dev/automation/files.js'
import { browseTo, getButton, getDialog, getRow, getRowNames, selectItems } from '#dev/automation/organize.js'
import { drag, performTouch, swipe } from '#dev/automation/touch.js'
import { expectNames, expectRowNames, queryDatabase, seedCollection, seedFileRows, seedNamedFiles } from '#test/support/chromium/listing.js'
import { openApp } from '#test/support/chromium/open-app.js'

const ROW_HEIGHT = 64
const SELECT_ORDERED_NAMES = 'SELECT name FROM collection_items JOIN files ON files.id = file_id ORDER BY position'

async function openInbox () {
  const { page } = await openApp()
  await seedNamedFiles(page, ['a.bin', 'b.bin', 'c.bin'])
  await expectRowNames(page, ['c.bin', 'b.bin', 'a.bin'])
  return page
}

test('a left swipe reveals Move, Add to collection and Delete', async () => {
  const page = await openInbox()
  await swipe(getRow(page, 'b.bin'), { dx: -180 })

  await getButton(page, 'Move').waitFor()
  await getButton(page, 'Add to collection').waitFor()
  await getButton(page, 'Delete').tap()
  await getButton(getDialog(page), 'Delete').tap()
  await expectRowNames(page, ['c.bin', 'a.bin'])
})

test('swiping a second row closes the first', async () => {
  const page = await openInbox()
  await swipe(getRow(page, 'b.bin'), { dx: -180 })
  await getButton(page, 'Delete').tap({ trial: true })
  await swipe(getRow(page, 'a.bin'), { dx: -180 })

  await getRow(page, 'b.bin').tap({ trial: true })
  expect(await getButton(page, 'Delete').count()).toBe(1)
})

test('a mouse drag reveals the actions without opening the file', async () => {
  const page = await openInbox()
  const { x, y, width, height } = await getRow(page, 'b.bin').boundingBox()
  await page.mouse.move(x + width * 0.7, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width * 0.2, y + height / 2, { steps: 10 })
  await page.mouse.up()

  await getButton(page, 'Delete').click({ trial: true })
  expect(await getButton(page, 'Back').count()).toBe(0)
})

test('a long press starts multi-select, and taps extend it', async () => {
  const page = await openInbox()
  await selectItems(page, ['a.bin', 'c.bin'])

  await page.getByRole('heading', { name: '2 selected · 10 B' }).waitFor()
  expect(await getRow(page, 'b.bin').getAttribute('aria-selected')).toBe('false')
})

test('dragging a handle reorders a collection and stores the order', async () => {
  const page = await openInbox()
  await seedCollection(page, 'Picks')
  await browseTo(page, 'Picks')
  await getButton(page, 'Reorder a.bin').tap({ trial: true })
  await drag(getButton(page, 'Reorder a.bin'), { dy: 2 * ROW_HEIGHT })

  const readStoredNames = async () => (await queryDatabase(page, SELECT_ORDERED_NAMES)).map(row => row.name)
  await expectNames(readStoredNames, ['b.bin', 'c.bin', 'a.bin'])
  await expectRowNames(page, ['b.bin', 'c.bin', 'a.bin'])
})

test('a long collection scrolls by touch past its first page, with a bounded number of rows', async () => {
  const { page } = await openApp()
  await seedFileRows(page, { fileCount: 1000, directoryId: (await seedDirectory(page, 'Work')).id })
  await seedCollection(page, 'Picks')
  await browseTo(page, 'Picks')
  await getRow(page, '00001.bin').tap({ trial: true })

  let lastNumber = 0
  for (let swipeCount = 0; swipeCount < 25 && lastNumber <= 90; swipeCount++) {
    await performTouch(page, { from: { x: 150, y: 740 }, dy: -640 })
    lastNumber = parseInt((await getRowNames(page)).at(-1))
  }
  expect(lastNumber).toBeGreaterThan(90)
  expect((await getRowNames(page)).length).toBeLessThan(90)
})

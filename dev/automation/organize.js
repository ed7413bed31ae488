// Steps on the Inbox, Browse and collection screens, shared by the Chromium tests and the screenshots.

import { longPress } from './touch.js'

const escapePattern = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')

// A row's label is its name, followed by its details.
const matchRowLabel = name => new RegExp(`^${escapePattern(name)}(,|$)`)

/** `scope` is a page or a locator. */
export const getRow = (scope, name) => scope.getByRole('button', { name: matchRowLabel(name) })
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true })
export const getDialog = page => page.getByRole('dialog')

export const openTab = (page, name) => page.getByRole('tab', { name }).tap()
export const chooseOption = (page, name) => getRow(getDialog(page), name).tap()

/** Opens the Browse root, and then each named row in turn. */
export async function browseTo (page, ...names) {
  await openTab(page, 'Browse')
  await openTab(page, 'Browse')
  for (const name of names) await getRow(page, name).tap()
}

export async function chooseItemAction (page, itemName, actionName) {
  await getButton(page, `Actions for ${itemName}`).tap()
  await chooseOption(page, actionName)
}

export async function chooseAddOption (page, name) {
  await getButton(page, 'Add').tap()
  await chooseOption(page, name)
}

export async function submitName (page, name) {
  const field = page.getByRole('textbox', { name: 'Name' })
  await field.fill(name)
  await field.press('Enter')
}

// The trial tap waits until the row has stopped moving and nothing covers it.
export async function selectItems (page, [firstName, ...otherNames]) {
  await getRow(page, firstName).tap({ trial: true })
  await longPress(getRow(page, firstName))
  for (const name of otherNames) await getRow(page, name).tap()
}

/** The names of the mounted rows, from top to bottom. A virtualized list does not keep them in document order. */
export function getRowNames (page) {
  return page.getByTestId('item-row').evaluateAll(rows => rows
    .filter(row => !row.closest('[aria-hidden="true"]'))
    .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
    .map(row => row.firstElementChild.getAttribute('aria-label').split(', ')[0]))
}

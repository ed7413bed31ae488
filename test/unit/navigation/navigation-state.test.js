import { canGoBack, createNavigationState, getTopEntry, reduceNavigation } from '#src/core/navigation/navigation-state.js'

const push = (pathname, search) => ({ type: 'navigate', location: { pathname, search } })
const replace = (pathname, search) => ({ ...push(pathname, search), isReplace: true })
const selectTab = tabPath => ({ type: 'selectTab', tabPath })
const goBack = entryId => ({ type: 'removeEntry', entryId })

const applyActions = (...actions) => actions.reduce(reduceNavigation, createNavigationState())
const getPathname = state => getTopEntry(state).location.pathname

test('starts at the Inbox with nothing to go back to', () => {
  expect([getPathname(applyActions()), canGoBack(applyActions())]).toEqual(['/inbox', false])
})

test('opens an initial location above the root of its tab', () => {
  const state = createNavigationState({ pathname: '/settings/privacy' })
  expect(getPathname(reduceNavigation(state, goBack()))).toBe('/settings')
})

test('keeps the history of a tab while another is active', () => {
  const state = applyActions(selectTab('/browse'), push('/browse/directory/1'), selectTab('/search'), selectTab('/browse'))
  expect(getPathname(state)).toBe('/browse/directory/1')
})

test('selecting the active tab returns to its root', () => {
  const state = applyActions(selectTab('/browse'), push('/browse/directory/1'), push('/browse/directory/2'), selectTab('/browse'))
  expect(getPathname(state)).toBe('/browse')
})

test('pushes a page of another tab on the active tab', () => {
  expect(getPathname(applyActions(selectTab('/settings'), push('/browse/vault'), goBack()))).toBe('/settings')
})

test('navigating to a tab root switches to that tab', () => {
  expect(applyActions(push('/storage')).activeTab).toBe('/storage')
})

test('returns to the entry of a pathname that is already in the stack', () => {
  const state = applyActions(selectTab('/browse'), push('/browse/directory/1'), push('/browse/directory/2'), push('/browse/directory/1'))
  expect(state.tabStacks['/browse'].map(entry => entry.location.pathname)).toEqual(['/browse', '/browse/directory/1'])
})

test('a full-screen route returns to the page that opened it', () => {
  expect(getPathname(applyActions(selectTab('/storage'), push('/storage/list'), push('/view/1'), goBack()))).toBe('/storage/list')
})

test('a replace keeps the entry id', () => {
  const state = applyActions(push('/view/1'))
  expect(getTopEntry(reduceNavigation(state, replace('/view/2'))).id).toBe(getTopEntry(state).id)
})

test('a replace never removes a tab root', () => {
  expect(getPathname(applyActions(selectTab('/browse'), replace('/browse/vault'), goBack()))).toBe('/browse')
})

test('a query update under a full-screen route leaves that route open', () => {
  expect(getPathname(applyActions(selectTab('/search'), push('/view/1'), replace('/search', '?query=a')))).toBe('/view/1')
})

test('a push of a tab page closes the full-screen routes', () => {
  expect(applyActions(push('/view/1'), push('/player'), push('/browse/directory/1')).fullScreenStack).toEqual([])
})

test('going back twice from one entry removes only that entry', () => {
  const state = applyActions(selectTab('/browse'), push('/browse/directory/1'), push('/view/1'))
  const action = goBack(getTopEntry(state).id)
  expect(getPathname([action, action].reduce(reduceNavigation, state))).toBe('/browse/directory/1')
})

test('going back at a tab root changes nothing', () => {
  expect(applyActions(goBack())).toEqual(applyActions())
})

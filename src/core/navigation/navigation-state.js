// The navigation history as a reducer: one stack for each tab, and one for the full-screen routes above them.
// An entry is { id, location }. Its id identifies the mounted page and survives a replace.

const TAB_PATHS = ['/inbox', '/browse', '/search', '/storage', '/settings']
const FULL_SCREEN_PATTERN = /^\/(view|player)(\/|$)/

export function createNavigationState (initialLocation) {
  const state = {
    activeTab: TAB_PATHS[0],
    tabStacks: Object.fromEntries(TAB_PATHS.map(pathname => [pathname, [{ id: pathname, location: { pathname, key: pathname } }]])),
    fullScreenStack: [],
    navigationCount: 0
  }
  if (!initialLocation) return state
  const activeTab = TAB_PATHS.find(tabPath => initialLocation.pathname.startsWith(tabPath)) ?? state.activeTab
  return navigate({ ...state, activeTab }, { location: initialLocation })
}

export function getTopEntry (state) {
  return state.fullScreenStack.at(-1) ?? state.tabStacks[state.activeTab].at(-1)
}

export function canGoBack (state) {
  return state.fullScreenStack.length > 0 || state.tabStacks[state.activeTab].length > 1
}

// A pathname is in a stack at most once, so a double tap, a breadcrumb or a changed query adds no entry.
function addToStack (stack, location, isReplace) {
  const existingIndex = stack.findIndex(entry => entry.location.pathname === location.pathname)
  if (existingIndex < 0 && !isReplace) return [...stack, { id: location.key, location }]
  const index = existingIndex < 0 ? stack.length - 1 : existingIndex
  return [...stack.slice(0, index), { id: stack[index].id, location }]
}

function setTabStack (state, stack) {
  return { ...state, tabStacks: { ...state.tabStacks, [state.activeTab]: stack } }
}

function navigate (previousState, { location: target, isReplace = false }) {
  const navigationCount = previousState.navigationCount + 1
  const state = { ...previousState, navigationCount }
  const location = { ...target, key: String(navigationCount) }
  const isCovered = state.fullScreenStack.length > 0

  if (FULL_SCREEN_PATTERN.test(location.pathname)) {
    return { ...state, fullScreenStack: addToStack(state.fullScreenStack, location, isReplace && isCovered) }
  }

  const activeTab = TAB_PATHS.includes(location.pathname) ? location.pathname : state.activeTab
  const stack = state.tabStacks[activeTab]
  // The page under a full-screen route may update its own query without closing that route.
  const isQueryUpdate = isReplace && activeTab === state.activeTab && stack.at(-1).location.pathname === location.pathname
  return setTabStack(
    { ...state, activeTab, fullScreenStack: isQueryUpdate ? state.fullScreenStack : [] },
    addToStack(stack, location, isReplace && !isCovered && stack.length > 1)
  )
}

// entryId defaults to the top entry. A tab's root is never removed.
function removeEntry (state, { entryId }) {
  const removedId = entryId ?? getTopEntry(state).id
  const stack = state.tabStacks[state.activeTab].filter((entry, index) => index === 0 || entry.id !== removedId)
  return { ...setTabStack(state, stack), fullScreenStack: state.fullScreenStack.filter(entry => entry.id !== removedId) }
}

function selectTab (state, { tabPath }) {
  return tabPath === state.activeTab ? setTabStack(state, state.tabStacks[tabPath].slice(0, 1)) : { ...state, activeTab: tabPath }
}

const REDUCERS = { navigate, removeEntry, selectTab }

export function reduceNavigation (state, action) {
  return REDUCERS[action.type](state, action)
}

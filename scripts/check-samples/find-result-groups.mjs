// Imports and indexes one file in a new library, and searches for it.

import { searchContent } from '#src/core/search/search-content.js'
import { createIndexedLibrary, listNameMatches } from '#test/support/search-helpers.js'

/** Returns the groups that hold the file: 'name', and 'content' when its snippet has a highlight. */
export async function findResultGroups ({ name, content }, query) {
  const { library } = await createIndexedLibrary({ [name]: content })
  const hasNameMatch = (await listNameMatches(library, query)).length > 0
  const hasContentMatch = (await searchContent(library, { query })).results[0]?.snippet.ranges.length > 0
  return [hasNameMatch && 'name', hasContentMatch && 'content'].filter(Boolean)
}

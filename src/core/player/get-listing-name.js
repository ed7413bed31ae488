// Names the listing that a queue came from, for "Playing from".

import { requireCollection } from '#src/core/collections/get-collections.js'
import { getAncestors } from '#src/core/library/get-items.js'
import { SMART_CATEGORIES } from '#src/core/library/smart-categories.js'
import { ROOT_DIRECTORY_ID } from '#src/core/library/system-directories.js'

const MAX_PATH_DEPTH = 2

// For a deleted directory it resolves with '', and for a deleted collection it rejects with NOT_FOUND.
export async function getListingName (library, { source }) {
  switch (source.type) {
    case 'directory':
    case 'subtree': {
      const ancestors = await getAncestors(library, source)
      return ancestors.filter(({ id }) => id !== ROOT_DIRECTORY_ID).slice(-MAX_PATH_DEPTH).map(({ name }) => name).join(' / ')
    }
    case 'category':
      return SMART_CATEGORIES.find(({ id }) => id === source.categoryId).name
    case 'collection':
      return (await requireCollection(library, source)).name
    case 'typeGroup':
      return 'Storage'
    default:
      return 'Results'
  }
}

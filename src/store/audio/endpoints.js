// What the full player shows about its queue.

import { getFile } from '#src/core/library/get-items.js'
import { loadAudioTags } from '#src/core/player/audio-tags.js'
import { getListingName } from '#src/core/player/get-listing-name.js'
import { api, defineItemQuery } from '#src/store/api.js'

async function getQueueEntry (library, { fileId }) {
  const file = await getFile(library, { fileId })
  return file && { file, tags: await loadAudioTags(library, { file }) }
}

export const { useGetListingNameQuery, useGetQueueEntryQuery } = api.injectEndpoints({
  endpoints: build => ({
    getListingName: build.query(defineItemQuery(getListingName)),
    getQueueEntry: build.query(defineItemQuery(getQueueEntry))
  })
})

// Queries and mutations of the video player.

import { loadCoverArtPath } from '#src/core/player/audio-tags.js'
import { saveTrackChoice } from '#src/core/player/track-choices.js'
import { getVideoState, readTagTracks } from '#src/core/player/video-state.js'
import { linkSubtitle } from '#src/core/subtitles/link-subtitle.js'
import { listLoadableSubtitles, listSubtitles } from '#src/core/subtitles/list-subtitles.js'
import { saveSubtitleSettings } from '#src/core/subtitles/subtitle-settings.js'
import { api, toQuery } from '#src/store/api.js'

// A player keeps its changes in its own state, so the next one must read from the database.
const defineUncachedQuery = (coreFunction, options) => ({ query: toQuery(coreFunction), keepUnusedDataFor: 0, ...options })

// For results that a rename or move of the file does not change.
const KEYED_BY_FILE_ID = { serializeQueryArgs: ({ queryArgs }) => ({ ...queryArgs, videoFile: queryArgs.videoFile.id }) }

export const videoApi = api.enhanceEndpoints({ addTagTypes: ['SubtitleLinks'] }).injectEndpoints({
  endpoints: build => ({
    getVideoState: build.query(defineUncachedQuery(getVideoState, KEYED_BY_FILE_ID)),
    getTagTracks: build.query(defineUncachedQuery(readTagTracks, KEYED_BY_FILE_ID)),
    getCoverArtPath: build.query(defineUncachedQuery(loadCoverArtPath)),
    listSubtitles: build.query(defineUncachedQuery(listSubtitles, { providesTags: ['Items', 'SubtitleLinks'] })),
    listLoadableSubtitles: build.query(defineUncachedQuery(listLoadableSubtitles, { providesTags: ['Items'] })),

    saveTrackChoice: build.mutation({ query: toQuery(saveTrackChoice) }),
    saveSubtitleSettings: build.mutation({ query: toQuery(saveSubtitleSettings) }),
    linkSubtitle: build.mutation({ query: toQuery(linkSubtitle), invalidatesTags: ['SubtitleLinks'] })
  })
})

export const {
  useGetCoverArtPathQuery,
  useGetTagTracksQuery,
  useGetVideoStateQuery,
  useListLoadableSubtitlesQuery,
  useListSubtitlesQuery,
  useSaveSubtitleSettingsMutation,
  useSaveTrackChoiceMutation
} = videoApi

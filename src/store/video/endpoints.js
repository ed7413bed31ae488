// Queries and mutations of the video player.

import { saveTrackChoice } from '#src/core/player/track-choices.js'
import { getVideoState, readTagTracks } from '#src/core/player/video-state.js'
import { writeEngineScript } from '#src/core/subtitles/engine-script.js'
import { linkSubtitle } from '#src/core/subtitles/link-subtitle.js'
import { listLoadableSubtitles, listSubtitles } from '#src/core/subtitles/list-subtitles.js'
import { loadSubtitles } from '#src/core/subtitles/load-subtitles.js'
import { saveSubtitleSettings } from '#src/core/subtitles/subtitle-settings.js'
import { api, toQuery } from '#src/store/api.js'

// A player keeps its changes in its own state, so the next one must read from the database. Cues are also large.
const defineUncachedQuery = (coreFunction, options) => ({ query: toQuery(coreFunction), keepUnusedDataFor: 0, ...options })

// For results that a rename or move of the file does not change.
const byFileId = argumentName => ({
  serializeQueryArgs: ({ queryArgs }) => ({ ...queryArgs, [argumentName]: queryArgs[argumentName].id })
})

export const videoApi = api.enhanceEndpoints({ addTagTypes: ['SubtitleLinks'] }).injectEndpoints({
  endpoints: build => ({
    getVideoState: build.query(defineUncachedQuery(getVideoState, byFileId('videoFile'))),
    getTagTracks: build.query(defineUncachedQuery(readTagTracks, byFileId('videoFile'))),
    listSubtitles: build.query(defineUncachedQuery(listSubtitles, { providesTags: ['Items', 'SubtitleLinks'] })),
    listLoadableSubtitles: build.query(defineUncachedQuery(listLoadableSubtitles, { providesTags: ['Items'] })),
    loadSubtitles: build.query(defineUncachedQuery(loadSubtitles, byFileId('file'))),
    writeEngineScript: build.query(defineUncachedQuery(writeEngineScript, {
      serializeQueryArgs: ({ queryArgs: { file, encoding, delayMs, textScale } }) => ({ fileId: file.id, encoding, delayMs, textScale })
    })),

    saveTrackChoice: build.mutation({ query: toQuery(saveTrackChoice) }),
    saveSubtitleSettings: build.mutation({ query: toQuery(saveSubtitleSettings) }),
    linkSubtitle: build.mutation({ query: toQuery(linkSubtitle), invalidatesTags: ['SubtitleLinks'] })
  })
})

export const {
  useGetTagTracksQuery,
  useGetVideoStateQuery,
  useListLoadableSubtitlesQuery,
  useListSubtitlesQuery,
  useLoadSubtitlesQuery,
  useSaveSubtitleSettingsMutation,
  useSaveTrackChoiceMutation,
  useWriteEngineScriptQuery
} = videoApi

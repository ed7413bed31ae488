// The transcript lines that match a query. The previous matches stay in view while a search runs.

import { useMemo } from 'react'

import { searchTranscript } from '#src/core/subtitles/transcript.js'
import { useAsyncResult } from '#src/hooks/use-async-result.js'

// Returns { lines, query }, where `query` is the one that `lines` match. `allLines` is null without a transcript.
export function useTranscriptSearch (allLines, query) {
  const request = useMemo(() => allLines && query !== '' ? { lines: allLines, query } : null, [allLines, query])
  const result = useAsyncResult(request, (activeRequest, signal) => searchTranscript({ ...activeRequest, signal }))
  const hasMatches = request !== null && result.request?.lines === allLines
  return hasMatches ? { lines: result.data, query: result.request.query } : { lines: allLines, query: '' }
}

// The audio tab of the track sheet.

import { Row } from '#src/components/common/row.js'

import { OptionRow } from './option-row.js'

export function AudioOptions ({ tracks }) {
  if (tracks.audioTracks.length === 0) return <Row label='This video has no sound.' color='textSecondary' />
  return tracks.audioTracks.map(track => (
    <OptionRow
      key={track.key}
      label={track.label}
      value={track.detail}
      isSelected={track.key === tracks.audioTrack.key}
      onPress={() => tracks.chooseTrack('audio', track)}
    />
  ))
}

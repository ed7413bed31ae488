// The subtitles tab of the track sheet: the tracks, then delay, text size and encoding.

import Plus from 'lucide-react-native/icons/plus'

import { OptionRow } from './option-row.js'
import { SubtitleAdjustments } from './subtitle-adjustments.js'

export function SubtitleOptions ({ tracks, subtitles, onLoadFile, onChooseEncoding }) {
  const { subtitleTracks, subtitleTrack } = tracks
  return (
    <>
      <OptionRow label='Off' isSelected={!subtitleTrack} onPress={() => tracks.chooseTrack('subtitle', null)} />
      {subtitleTracks.map(track => {
        const isSelected = track.key === subtitleTrack?.key
        const value = isSelected && subtitles.error ? 'Can’t be read' : track.detail
        return <OptionRow key={track.key} label={track.label} value={value} isSelected={isSelected} onPress={() => tracks.chooseTrack('subtitle', track)} />
      })}
      <OptionRow icon={Plus} label='Load subtitle file…' color='textSecondary' onPress={onLoadFile} />
      <SubtitleAdjustments tracks={tracks} subtitles={subtitles} onChooseEncoding={onChooseEncoding} />
    </>
  )
}

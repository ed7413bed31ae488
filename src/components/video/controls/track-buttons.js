// The current subtitles, audio track and speed. Each opens its tab of the track sheet.

import AudioLines from 'lucide-react-native/icons/audio-lines'
import Captions from 'lucide-react-native/icons/captions'
import CaptionsOff from 'lucide-react-native/icons/captions-off'
import Gauge from 'lucide-react-native/icons/gauge'

import { OptionButton } from '#src/components/player/option-button.js'
import { formatRate } from '#src/core/player/playback-rates.js'

export function TrackButtons ({ player, preferences, actions }) {
  const { media, tracks, subtitles } = player
  const subtitleTrack = subtitles.error || !media ? null : tracks.subtitleTrack
  const subtitleValue = subtitleTrack?.shortLabel ?? 'Off'
  const audioValue = tracks.audioTrack?.shortLabel ?? 'None'
  const rateValue = formatRate(preferences.rate)

  return (
    <>
      <OptionButton
        canShrink
        icon={subtitleTrack || !media ? Captions : CaptionsOff}
        color={subtitleTrack ? 'accent' : 'text'}
        value={media ? subtitleValue : 'Subtitles'}
        label={`Subtitles: ${media ? subtitleValue : 'loading'}`}
        isDisabled={!media}
        onPress={() => actions.openSheet('subtitles')}
      />
      <OptionButton
        canShrink
        icon={AudioLines}
        value={media ? audioValue : 'Audio'}
        label={`Audio: ${media ? audioValue : 'loading'}`}
        isDisabled={!media}
        onPress={() => actions.openSheet('audio')}
      />
      <OptionButton icon={Gauge} value={rateValue} label={`Speed: ${rateValue}`} isDisabled={!media} onPress={() => actions.openSheet('speed')} />
    </>
  )
}

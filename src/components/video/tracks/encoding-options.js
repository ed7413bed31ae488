// The list of text encodings. It stays open after a choice, so that the result can be judged on the picture.

import ChevronLeft from 'lucide-react-native/icons/chevron-left'

import { TEXT_ENCODINGS } from '#src/core/formats/text-encodings.js'

import { OptionRow } from './option-row.js'

export function EncodingOptions ({ tracks, onBack }) {
  const { encoding } = tracks.subtitle
  const selectEncoding = id => tracks.updateSubtitleSettings({ encoding: id })
  return (
    <>
      <OptionRow icon={ChevronLeft} label='Back to subtitles' color='textSecondary' onPress={onBack} />
      <OptionRow label='Automatic' isSelected={encoding === null} onPress={() => selectEncoding(null)} />
      {TEXT_ENCODINGS.map(({ id, label }) => (
        <OptionRow key={id} label={label} value={id.toUpperCase()} isSelected={id === encoding} onPress={() => selectEncoding(id)} />
      ))}
    </>
  )
}

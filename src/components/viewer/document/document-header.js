// The document viewer's header: a summary of the file, the view's toggles and Find.

import BookOpenText from 'lucide-react-native/icons/book-open-text'
import Code from 'lucide-react-native/icons/code'
import FileText from 'lucide-react-native/icons/file-text'
import Languages from 'lucide-react-native/icons/languages'
import Presentation from 'lucide-react-native/icons/presentation'
import Search from 'lucide-react-native/icons/search'
import Table from 'lucide-react-native/icons/table'
import TextWrap from 'lucide-react-native/icons/text-wrap'

import { IconButton } from '#src/components/common/icon-button.js'
import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { formatCount, formatSize } from '#src/core/formats/format-values.js'
import { TEXT_ENCODINGS } from '#src/core/formats/text-encodings.js'
import { useScaledWidth } from '#src/hooks/use-scaled-width.js'

import { ViewerHeader } from '../viewer-header.js'

// The scaled width below which a summary of three parts is truncated.
const MIN_FULL_SUMMARY_WIDTH = 380

const FORMAT_NAMES = {
  docx: 'Word',
  doc: 'Word',
  xlsx: 'Excel',
  xls: 'Excel',
  pptx: 'PowerPoint',
  ppt: 'PowerPoint',
  rtf: 'Rich text',
  csv: 'CSV',
  tsv: 'TSV',
  markdown: 'Markdown',
  text: 'Text',
  srt: 'Subtitles',
  vtt: 'Subtitles',
  ass: 'Subtitles'
}

const MODE_BUTTONS = {
  raw: { icon: Code, label: 'Show raw text' },
  rendered: { icon: BookOpenText, label: 'Show rendered' },
  table: { icon: Table, label: 'Show table' },
  reading: { icon: BookOpenText, label: 'Show reading view' },
  pages: { icon: FileText, label: 'Show pages' },
  slides: { icon: Presentation, label: 'Show slides' }
}

function getSummary (file, { format = file.format, languageName, count, countUnit }, isCompact) {
  // A grammar that serves several languages has a name such as "HTML, XML".
  const codeName = languageName && !languageName.includes(',') ? languageName : file.extension.toUpperCase()
  // "PowerPoint" would crowd out the slide count, which implies it.
  const typeName = countUnit === 'slide' || (isCompact && count > 0) ? null : FORMAT_NAMES[format] ?? codeName
  return [typeName, count > 0 && formatCount(count, countUnit), formatSize(file.sizeBytes)].filter(Boolean).join(' · ')
}

export function DocumentHeader ({ file, status, controller, onFind, style }) {
  const { showMenu } = useOverlays()
  const isCompact = useScaledWidth() < MIN_FULL_SUMMARY_WIDTH
  const { otherMode, isWrapped, encoding } = status
  const canWrap = isWrapped !== undefined
  const wrapAction = { icon: TextWrap, label: isWrapped ? 'Unwrap lines' : 'Wrap lines' }
  const toggleWrap = () => controller.setWrap(!isWrapped)

  function showEncodings () {
    const options = TEXT_ENCODINGS.map(({ id, label }) => ({ label, value: id, isSelected: id === encoding, onSelect: () => controller.setEncoding(id) }))
    showMenu({ title: 'Text encoding', options })
  }

  // The header has room for one toggle; the menu takes the other.
  const extraOptions = [
    canWrap && otherMode && { ...wrapAction, onSelect: toggleWrap },
    encoding && { icon: Languages, label: 'Text encoding', value: encoding, onSelect: showEncodings }
  ].filter(Boolean)

  const actions = (
    <>
      {onFind && <IconButton icon={Search} size={20} label='Find in document' onPress={onFind} />}
      {otherMode && <IconButton {...MODE_BUTTONS[otherMode]} size={20} onPress={() => controller.setMode(otherMode)} />}
      {canWrap && !otherMode && <IconButton {...wrapAction} size={20} color={isWrapped ? 'accent' : undefined} onPress={toggleWrap} />}
    </>
  )

  return <ViewerHeader file={file} subtitle={getSummary(file, status, isCompact)} actions={actions} extraOptions={extraOptions} style={style} />
}

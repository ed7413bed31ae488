// The icon of each type group, and of the formats that have a more specific one.

import Captions from 'lucide-react-native/icons/captions'
import Code from 'lucide-react-native/icons/code'
import File from 'lucide-react-native/icons/file'
import FileArchive from 'lucide-react-native/icons/file-archive'
import FileText from 'lucide-react-native/icons/file-text'
import Film from 'lucide-react-native/icons/film'
import Image from 'lucide-react-native/icons/image'
import Music from 'lucide-react-native/icons/music'
import Presentation from 'lucide-react-native/icons/presentation'
import Sheet from 'lucide-react-native/icons/sheet'

export const TYPE_GROUP_ICONS = {
  image: Image,
  video: Film,
  audio: Music,
  document: FileText,
  text: FileText,
  code: Code,
  archive: FileArchive,
  other: File
}

const FORMAT_ICONS = {
  xlsx: Sheet,
  xls: Sheet,
  csv: Sheet,
  tsv: Sheet,
  pptx: Presentation,
  ppt: Presentation,
  srt: Captions,
  vtt: Captions,
  ass: Captions
}

export function getFileIcon ({ format, typeGroup }) {
  return FORMAT_ICONS[format] ?? TYPE_GROUP_ICONS[typeGroup]
}

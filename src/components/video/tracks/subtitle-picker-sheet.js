// Loads a subtitle file for a video, from the library or the system picker. It closes with the file once that is linked.

import Captions from 'lucide-react-native/icons/captions'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { Divider } from '#src/components/common/divider.js'
import { Row } from '#src/components/common/row.js'
import { SectionLabel } from '#src/components/common/section-label.js'
import { Sheet } from '#src/components/common/sheet.js'
import { TextField } from '#src/components/common/text-field.js'
import { Text } from '#src/components/common/text.js'
import { formatSize } from '#src/core/formats/format-values.js'
import { MAX_LOADABLE_COUNT } from '#src/core/subtitles/list-subtitles.js'
import { useListLoadableSubtitlesQuery } from '#src/store/video/endpoints.js'
import { loadLibrarySubtitle, loadPickedSubtitle } from '#src/store/video/thunks.js'
import { spacing } from '#src/styles/spacing.js'

// Fixed, so that filtering does not move the field.
const SHEET_HEIGHT = 560

function describeList ({ files, error, nameFilter }) {
  if (error) return error.userMessage
  if (files?.length === 0) return nameFilter ? 'No subtitle file has that name.' : 'No subtitle files yet. SRT, ASS, SSA and WebVTT files work.'
  return files?.length === MAX_LOADABLE_COUNT ? 'Type part of a name to find more.' : null
}

export function SubtitlePickerSheet ({ videoFile, isOpen, onClose }) {
  const dispatch = useDispatch()
  const [nameFilter, setNameFilter] = useState('')
  const [isLoading, setIsLoading] = useState(false)
  const { data: files, error } = useListLoadableSubtitlesQuery({ videoFile, nameFilter })
  const note = describeList({ files, error, nameFilter })

  async function loadFile (thunk) {
    setIsLoading(true)
    const subtitleFile = await dispatch(thunk)
    if (subtitleFile) onClose(subtitleFile)
    else setIsLoading(false)
  }

  return (
    <Sheet isOpen={isOpen} onClose={() => onClose()} title='Load subtitle file' scalableHeight={SHEET_HEIGHT}>
      <Divider />
      <Row hasChevron icon={FolderOpen} label='Choose from Files' isDisabled={isLoading} onPress={() => loadFile(loadPickedSubtitle({ videoFile }))} />
      <SectionLabel label={videoFile.isVault ? 'In the vault' : 'In your library'} />
      {(files?.length > 0 || nameFilter !== '') && (
        <TextField isLabelHidden icon={Search} label='Filter by name' placeholder='Filter by name' value={nameFilter} onChangeText={setNameFilter} style={styles.inset} />
      )}
      {files?.map(subtitleFile => (
        <Row
          key={subtitleFile.id}
          icon={Captions}
          label={subtitleFile.name}
          detail={formatSize(subtitleFile.sizeBytes)}
          isDisabled={isLoading}
          onPress={() => loadFile(loadLibrarySubtitle({ videoFile, subtitleFile }))}
        />
      ))}
      {note && <Text variant='secondary' style={styles.inset}>{note}</Text>}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.page, marginVertical: spacing.sm }
})

// The virtualized list of result sections. A section is { id, label, countLabel?, results, showMore? }.

import { FlashList } from '@shopify/flash-list'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { useEffect, useRef } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#src/components/common/button.js'
import { Divider } from '#src/components/common/divider.js'
import { SectionLabel } from '#src/components/common/section-label.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'
import { useOpenFile } from '#src/components/viewer/use-open-file.js'
import { getDirectoryPath } from '#src/hooks/route-paths.js'
import { useScrollRestoration } from '#src/hooks/use-scroll-restoration.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { ResultRow } from './result-row.js'

const TEXT_INSET = spacing.page + sizes.thumbnail + spacing.md

function listRows (section) {
  if (section.results.length === 0) return []
  return [
    { type: 'label', key: section.id, section },
    ...section.results.map((result, index) => ({ type: 'result', key: `${section.id} ${result.rowId}`, section, result, isFirst: index === 0 })),
    ...section.showMore ? [{ type: 'more', key: `${section.id} more`, section }] : []
  ]
}

// A change of resetKey scrolls back to the top.
export function ResultList ({ sections, resetKey, onEndReached }) {
  const { ref: listRef, ...scrollProps } = useScrollRestoration()
  const previousResetKeyRef = useRef(resetKey)
  const navigate = useNavigate()
  const openFile = useOpenFile()
  const { showItemMenu } = useItemActions()

  useEffect(() => {
    if (previousResetKeyRef.current !== resetKey) listRef.current.scrollToOffset({ offset: 0, animated: false })
    previousResetKeyRef.current = resetKey
  }, [listRef, resetKey])

  // A content match opens at its hit. Any other result opens among its section, for swiping and for the queue.
  function openResult ({ file, position, term }, section) {
    Keyboard.dismiss()
    if (position) openFile(file, { position, term })
    else openFile(file, { listing: { source: { type: 'files', fileIds: section.results.map(result => result.file.id) } } })
  }

  function showResultMenu ({ file }) {
    Keyboard.dismiss()
    showItemMenu(file, { extraOptions: [{ label: 'Show in folder', icon: FolderOpen, onSelect: () => navigate(getDirectoryPath(file.directoryId)) }] })
  }

  function renderRow ({ item: { type, section, result, isFirst } }) {
    if (type === 'label') return <SectionLabel label={section.label} value={section.countLabel} />
    if (type === 'more') return <Button variant='text' label='Show more' onPress={() => section.showMore()} style={styles.showMore} />
    return (
      <View>
        {!isFirst && <Divider inset={TEXT_INSET} />}
        <ResultRow testID={`${section.id}-result`} result={result} onPress={() => openResult(result, section)} onShowMenu={() => showResultMenu(result)} />
      </View>
    )
  }

  return (
    <FlashList
      ref={listRef}
      {...scrollProps}
      data={sections.flatMap(listRows)}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps='handled'
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  showMore: { justifyContent: 'flex-start', paddingLeft: TEXT_INSET }
})

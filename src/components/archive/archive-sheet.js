// A zip file's entries, with Extract here and Extract to….

import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner } from '#src/components/common/banner.js'
import { Button } from '#src/components/common/button.js'
import { Divider } from '#src/components/common/divider.js'
import { EmptyState } from '#src/components/common/empty-state.js'
import { ErrorState } from '#src/components/common/error-state.js'
import { JobProgress } from '#src/components/common/job-progress.js'
import { Sheet } from '#src/components/common/sheet.js'
import { TypeTile } from '#src/components/file/type-tile.js'
import { useItemActions } from '#src/components/file/use-item-actions.js'
import { usePickDirectory } from '#src/components/file/use-pick-directory.js'
import { formatCount, formatSize } from '#src/core/formats/format-values.js'
import { useArchive } from '#src/hooks/use-archive.js'
import { sizes, spacing } from '#src/styles/spacing.js'

import { ArchiveEntryRow, ArchiveEntrySkeletons } from './archive-entry-row.js'
import { useExtraction } from './use-extraction.js'

const SHEET_HEIGHT = 540

// The list lays out all of its data in one task, so it receives the entries a page at a time.
const ENTRY_PAGE_SIZE = 1000

function describeArchive (file, archive) {
  return archive?.files.length > 0 ? `${formatCount(archive.files.length, 'file')} · ${formatSize(archive.sizeBytes)} unpacked` : formatSize(file.sizeBytes)
}

export function ArchiveSheet ({ file, isOpen, onClose }) {
  const { archive, error } = useArchive(file)
  const { openInOtherApp } = useItemActions()
  const pickDirectory = usePickDirectory()
  const extraction = useExtraction({ file, archive, onComplete: onClose })

  async function extractToPickedDirectory () {
    const directory = await pickDirectory({ title: 'Extract to…', subtitle: file.name, confirmLabel: 'Extract', isVault: file.isVault })
    if (directory) await extraction.extractTo(directory.id)
  }

  function renderFooter () {
    if (!archive || archive.entries.length === 0) return null
    if (archive.files.length === 0 && archive.tree.directories.length === 0) return <Button label='Open in…' variant='secondary' onPress={() => openInOtherApp(file)} />
    return <ExtractionControls extraction={extraction} onExtractHere={() => extraction.extractTo(file.directoryId)} onExtractTo={extractToPickedDirectory} />
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={file.name}
      subtitle={describeArchive(file, archive)}
      leading={<TypeTile file={file} size={sizes.thumbnail} />}
      footer={renderFooter()}
      isScrollable={false}
      scalableHeight={SHEET_HEIGHT}
    >
      <ArchiveEntries archive={archive} error={error} onOpenInOtherApp={() => openInOtherApp(file)} />
    </Sheet>
  )
}

function ArchiveEntries ({ archive, error, onOpenInOtherApp }) {
  if (error) {
    return <ErrorState title="Can't preview this file." error={error} action={{ label: 'Open in…', variant: 'secondary', onPress: onOpenInOtherApp }} />
  }
  if (!archive) return <ArchiveEntrySkeletons />
  if (archive.entries.length === 0) return <EmptyState drawing='directory' title='Empty archive' message='There is nothing to extract.' />
  return <EntryList archive={archive} />
}

function EntryList ({ archive }) {
  const [listedCount, setListedCount] = useState(ENTRY_PAGE_SIZE)
  const listedEntries = useMemo(() => archive.entries.slice(0, listedCount), [archive, listedCount])
  const warnings = archive.skippedPhrases.map(phrase => (
    <Banner key={phrase} tone='warning' message={`${phrase} will be skipped`} style={styles.warning} />
  ))
  return (
    <FlashList
      data={listedEntries}
      keyExtractor={entry => String(entry.index)}
      renderItem={({ item }) => <ArchiveEntryRow entry={item} />}
      onEndReached={() => setListedCount(listedEntries.length + ENTRY_PAGE_SIZE)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<View>{warnings}</View>}
    />
  )
}

function ExtractionControls ({ extraction: { job, errorMessage, cancel }, onExtractHere, onExtractTo }) {
  if (job) return <JobProgress label={job.label} progress={job.progress} onCancel={cancel} />
  return (
    <>
      {errorMessage && <Banner tone='error' message={errorMessage} />}
      <View style={styles.buttons}>
        <Button label='Extract to…' variant='secondary' onPress={onExtractTo} style={styles.button} />
        <Button label='Extract here' onPress={onExtractHere} style={styles.button} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 }
})

// The sheet for audio, subtitles and speed. It opens below the picture in portrait, and beside it in landscape.

import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { SegmentedControl } from '#src/components/common/segmented-control.js'
import { Sheet } from '#src/components/common/sheet.js'
import { SpeedOptions } from '#src/components/player/speed-options.js'
import { spacing } from '#src/styles/spacing.js'

import { AudioOptions } from './audio-options.js'
import { EncodingOptions } from './encoding-options.js'
import { SidePanel } from './side-panel.js'
import { SubtitleOptions } from './subtitle-options.js'

const TABS = [{ value: 'audio', label: 'Audio' }, { value: 'subtitles', label: 'Subtitles' }, { value: 'speed', label: 'Speed' }]

// `tab` is a value of TABS, 'encoding' for the list within the subtitles tab, or null while closed.
export function TrackSheet ({ player, preferences, actions, tab, isSidePanel, height }) {
  // The last tab stays in view while the sheet slides away.
  const [shownTab, setShownTab] = useState(tab)
  if (tab && tab !== shownTab) setShownTab(tab)
  const Container = isSidePanel ? SidePanel : Sheet
  const { tracks, subtitles } = player
  const selectedTab = shownTab === 'encoding' ? 'subtitles' : shownTab
  const { openSheet, loadSubtitle, setRate } = actions

  return (
    <Container
      label='Audio, subtitles and speed'
      isOpen={tab !== null}
      hasScrim={false}
      isScrollable={false}
      height={height}
      header={<SegmentedControl isFullWidth label='Options' options={TABS} value={selectedTab} onChange={openSheet} style={styles.tabs} />}
      onClose={() => openSheet(null)}
    >
      {/* The key starts each list at its top. */}
      <ScrollView key={shownTab} alwaysBounceVertical={false}>
        {shownTab === 'audio' && <AudioOptions tracks={tracks} />}
        {shownTab === 'subtitles' && <SubtitleOptions tracks={tracks} subtitles={subtitles} onLoadFile={loadSubtitle} onChooseEncoding={() => openSheet('encoding')} />}
        {shownTab === 'encoding' && tracks.subtitle && <EncodingOptions tracks={tracks} onBack={() => openSheet('subtitles')} />}
        {shownTab === 'speed' && <SpeedOptions rate={preferences.rate} onChange={setRate} />}
      </ScrollView>
    </Container>
  )
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, flexShrink: 1, marginHorizontal: spacing.page, marginBottom: spacing.sm }
})

// The bar above the tabs while audio is open. Vault audio never appears in it.

import SkipForward from 'lucide-react-native/icons/skip-forward'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#src/components/common/icon-button.js'
import { PlayerScope } from '#src/components/common/player-scope.js'
import { ProgressBar } from '#src/components/common/progress-bar.js'
import { Text } from '#src/components/common/text.js'
import { Touchable } from '#src/components/common/touchable.js'
import { getPlayAction } from '#src/components/player/play-button.js'
import { formatDuration } from '#src/core/formats/format-values.js'
import { getTrackTitle } from '#src/core/player/describe-audio.js'
import { PLAYER_PATH } from '#src/hooks/route-paths.js'
import { usePlaybackClock } from '#src/hooks/use-playback-clock.js'
import { audioClock } from '#src/store/audio/clock.js'
import { hasNextTrack, selectAudio } from '#src/store/audio/slice.js'
import { closeAudio, skipToNext, toggleAudio } from '#src/store/audio/thunks.js'
import { createStyles } from '#src/styles/create-styles.js'
import { spacing } from '#src/styles/spacing.js'
import { MAX_BAR_FONT_SCALE } from '#src/styles/typography.js'

import { CoverArt } from './cover-art.js'

const COVER_SIZE = 40

export function MiniPlayer () {
  const audio = useSelector(selectAudio)
  if (!audio.file || audio.file.isVault) return null
  return <PlayerScope><MiniPlayerBar audio={audio} /></PlayerScope>
}

function BarText (props) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...props} />
}

function ProgressLine () {
  const progress = usePlaybackClock(audioClock, ({ positionMs, durationMs }) => durationMs > 0 ? positionMs / durationMs : 0)
  return <ProgressBar progress={progress} height={2} />
}

function ElapsedTime () {
  return usePlaybackClock(audioClock, ({ positionMs }) => formatDuration(positionMs))
}

function MiniPlayerBar ({ audio }) {
  const styles = useStyles()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const insets = useSafeAreaInsets()
  const { file, tags, coverArtPath, status, isPaused } = audio
  const title = getTrackTitle(file, tags)
  const hasFailed = status === 'failed'
  const playAction = getPlayAction({ isPlaying: !isPaused, isEnded: status === 'ended' })

  return (
    <View testID='mini-player' style={styles.bar}>
      <ProgressLine />
      <View style={[styles.row, { paddingLeft: insets.left, paddingRight: insets.right + spacing.xs }]}>
        <Touchable label={`Open player, ${title}`} onPress={() => navigate(PLAYER_PATH)} style={styles.track}>
          <CoverArt path={coverArtPath} isLoading={!tags} size={COVER_SIZE} />
          <View style={styles.labels}>
            <BarText color='accent' style={styles.title}>{title}</BarText>
            <View style={styles.detail}>
              {Boolean(tags?.artist) && <BarText variant='meta' style={styles.artist}>{tags.artist}</BarText>}
              <BarText variant='meta' style={styles.status}>{tags?.artist && '\u00A0· '}{hasFailed ? 'Can’t be played' : <ElapsedTime />}</BarText>
            </View>
          </View>
        </Touchable>
        {!hasFailed && <IconButton {...playAction} color='accent' size={20} onPress={() => dispatch(toggleAudio())} />}
        <IconButton icon={SkipForward} label='Next' color='accent' size={20} isDisabled={!hasNextTrack(audio)} onPress={() => dispatch(skipToNext())} />
        <IconButton icon={X} label='Close player' color='textSecondary' size={18} onPress={() => dispatch(closeAudio())} />
      </View>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.page, paddingVertical: spacing.sm },
  labels: { flex: 1 },
  title: { fontSize: 14 },
  detail: { flexDirection: 'row', overflow: 'hidden' },
  artist: { flexShrink: 1 },
  status: { flexShrink: 0 }
}))

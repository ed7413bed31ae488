// The position of the one audio player, shared by the engine, the mini player and the full player.

import { createPlaybackClock } from '#src/core/player/playback-clock.js'

export const audioClock = createPlaybackClock()

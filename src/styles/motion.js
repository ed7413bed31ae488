// Durations and withTiming configurations. Reanimated skips a timing when the system asks for reduced motion.

import { Easing } from 'react-native-reanimated'

export const durations = { fadeMs: 150, slideMs: 280 }

export const fadeTiming = { duration: durations.fadeMs }
export const slideTiming = { duration: durations.slideMs, easing: Easing.out(Easing.cubic) }

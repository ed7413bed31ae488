// Stand-in for the device's idle timer, brightness, volume, orientation lock and navigation bar. `getState` is for tests.

const SYSTEM_BRIGHTNESS = 0.5
const ORIENTATIONS = ['landscape', 'portrait', null]

function assertLevel (name, level) {
  if (!(level >= 0 && level <= 1)) throw new RangeError(`screenControls: ${name} ${level} is outside 0..1`)
}

export function createFakeScreenControls () {
  const state = { isKeepingAwake: false, brightness: null, volume: 0.5, orientation: null, isImmersive: false }

  return {
    getState: () => ({ ...state }),
    getBrightness: async () => state.brightness ?? SYSTEM_BRIGHTNESS,
    getVolume: async () => state.volume,

    async setKeepAwake (isEnabled) {
      state.isKeepingAwake = isEnabled
    },

    async setBrightness (brightness) {
      if (brightness !== null) assertLevel('brightness', brightness)
      state.brightness = brightness
    },

    async setVolume (volume) {
      assertLevel('volume', volume)
      state.volume = volume
    },

    async setOrientation (orientation) {
      if (!ORIENTATIONS.includes(orientation)) throw new RangeError(`screenControls: unknown orientation ${orientation}`)
      state.orientation = orientation
    },

    // The native argument is a primitive boolean, so Android throws on any other value.
    async setImmersive (isImmersive) {
      if (typeof isImmersive !== 'boolean') throw new TypeError(`screenControls: isImmersive ${isImmersive} is not a boolean`)
      state.isImmersive = isImmersive
    }
  }
}

// Maps RGBE radiance to sRGB with Reinhard's global operator, exposed so that the log-average luminance is middle grey.

const MIDDLE_GREY = 0.18
const EXPONENT_BIAS = 136

const getExponentScale = exponent => exponent === 0 ? 0 : 2 ** (exponent - EXPONENT_BIAS)

function encodeSrgb (linearValue) {
  return linearValue <= 0.0031308 ? 12.92 * linearValue : 1.055 * linearValue ** (1 / 2.4) - 0.055
}

// Black pixels are left out: they would pull the logarithmic mean to zero.
function getExposure (rgbe) {
  let logSum = 0
  let pixelCount = 0
  for (let offset = 0; offset < rgbe.length; offset += 4) {
    const mantissa = 0.2126 * rgbe[offset] + 0.7152 * rgbe[offset + 1] + 0.0722 * rgbe[offset + 2]
    if (mantissa === 0 || rgbe[offset + 3] === 0) continue
    logSum += Math.log2(mantissa) + rgbe[offset + 3] - EXPONENT_BIAS
    pixelCount++
  }
  return pixelCount === 0 ? 1 : MIDDLE_GREY / 2 ** (logSum / pixelCount)
}

// The output for each of the 65,536 pairs of exponent and mantissa, so a pixel costs three look-ups.
function createToneTable (exposure) {
  return Uint8Array.from({ length: 256 * 256 }, (_, index) => {
    const radiance = (index & 0xff) * getExponentScale(index >> 8) * exposure
    return Math.round(255 * encodeSrgb(radiance / (1 + radiance)))
  })
}

// Overwrites rgbe with RGBA and returns it, which halves the peak memory.
export function toneMapInPlace (rgbe) {
  const toneTable = createToneTable(getExposure(rgbe))
  for (let offset = 0; offset < rgbe.length; offset += 4) {
    const tableOffset = rgbe[offset + 3] << 8
    for (let channel = 0; channel < 3; channel++) rgbe[offset + channel] = toneTable[tableOffset + rgbe[offset + channel]]
    rgbe[offset + 3] = 255
  }
  return rgbe
}

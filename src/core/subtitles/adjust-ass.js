// Applies a delay and a text size to an ASS script, since the media engine offers neither control.

const DIALOGUE_TIMES_PATTERN = /^([ \t]*Dialogue:[^,\n]*,) ?(\d+:\d+:[\d.]+), ?(\d+:\d+:[\d.]+)/gim
const STYLE_FONT_SIZE_PATTERN = /^([ \t]*Style:[^,\n]*,[^,\n]*,) ?(\d+(?:\.\d+)?)/gim

const padTwoDigits = value => String(value).padStart(2, '0')

function shiftTimestamp (timestamp, delayMs) {
  const [hours, minutes, seconds] = timestamp.split(':').map(parseFloat)
  const centiseconds = Math.max(0, Math.round((hours * 3600 + minutes * 60 + seconds) * 100 + delayMs / 10))
  const wholeSeconds = Math.floor(centiseconds / 100)
  const clockTime = [Math.floor(wholeSeconds / 3600), padTwoDigits(Math.floor(wholeSeconds / 60) % 60), padTwoDigits(wholeSeconds % 60)].join(':')
  return `${clockTime}.${padTwoDigits(centiseconds % 100)}`
}

// Only the styles are scaled: a `\fs` override usually fits a sign to the picture.
export function adjustAss (script, { delayMs, textScale }) {
  return script
    .replace(DIALOGUE_TIMES_PATTERN, (match, prefix, start, end) => `${prefix}${shiftTimestamp(start, delayMs)},${shiftTimestamp(end, delayMs)}`)
    .replace(STYLE_FONT_SIZE_PATTERN, (match, prefix, fontSize) => `${prefix}${Math.round(fontSize * textScale * 10) / 10}`)
}

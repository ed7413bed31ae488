// UUID version 7. Hermes has no crypto.getRandomValues; the timestamp keeps ids unique
// across launches even if Math.random repeats a sequence.

function createRandomHex (digitCount) {
  return Math.floor(Math.random() * 16 ** digitCount).toString(16).padStart(digitCount, '0')
}

export function createId () {
  const time = Date.now().toString(16).padStart(12, '0')
  return `${time.slice(0, 8)}-${time.slice(8)}-7${createRandomHex(3)}-a${createRandomHex(3)}-${createRandomHex(6)}${createRandomHex(6)}`
}

import fc from 'fast-check'

import { createCueIndex, findActiveCues, findLastStartedCueIndex, findNextCueChangeMs } from '#src/core/subtitles/cue-index.js'

const cuesArbitrary = fc.array(fc.tuple(fc.nat(100), fc.nat(40)), { maxLength: 40 })
  .map(ranges => ranges.map(([startMs, lengthMs]) => ({ startMs, endMs: startMs + lengthMs })).sort((first, second) => first.startMs - second.startMs))

const assertForAllCues = check => fc.assert(fc.property(cuesArbitrary, fc.nat(150), check), { seed: 7 })

test('findActiveCues agrees with a linear scan on overlapping cues', () => {
  assertForAllCues((cues, timeMs) => {
    expect(findActiveCues(createCueIndex(cues), timeMs)).toEqual(cues.filter(cue => cue.startMs <= timeMs && timeMs < cue.endMs))
  })
})

test('findLastStartedCueIndex agrees with a linear scan', () => {
  assertForAllCues((cues, timeMs) => {
    expect(findLastStartedCueIndex(cues, timeMs)).toBe(cues.findLastIndex(cue => cue.startMs <= timeMs))
  })
})

test('findNextCueChangeMs returns the earliest later start or end', () => {
  assertForAllCues((cues, timeMs) => {
    const laterTimes = cues.flatMap(cue => [cue.startMs, cue.endMs]).filter(changeMs => changeMs > timeMs)
    expect(findNextCueChangeMs(createCueIndex(cues), timeMs)).toBe(Math.min(...laterTimes))
  })
})

test('findActiveCues reads a logarithmic number of cues when one cue spans the whole video', () => {
  const cues = Array.from({ length: 2 ** 16 }, (value, index) => ({ startMs: index * 10, endMs: index === 0 ? Infinity : index * 10 + 5 }))
  let readCount = 0
  const countingCues = new Proxy(cues, { get: (target, key) => { readCount++; return target[key] } })

  const activeCues = findActiveCues({ ...createCueIndex(cues), cues: countingCues }, 500_002)

  expect(activeCues).toEqual([cues[0], cues[50_000]])
  expect(readCount).toBeLessThanOrEqual(3 * 16)
})

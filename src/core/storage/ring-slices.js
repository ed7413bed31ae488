// The geometry of the ring chart. Angles are in turns, clockwise from the top.

// A slice is never thinner than this, so that a small type group stays visible.
const MIN_SLICE_TURNS = 0.018

/** Adds startTurn and endTurn to each of totals, whose sizeBytes are above 0. */
export function layOutSlices (totals) {
  const totalBytes = totals.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  const weights = totals.map(({ sizeBytes }) => Math.max(MIN_SLICE_TURNS, sizeBytes / totalBytes))
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0)
  let endTurn = 0
  return totals.map((total, index) => {
    const startTurn = endTurn
    endTurn += weights[index] / totalWeight
    return { ...total, startTurn, endTurn }
  })
}

/** x and y are relative to the ring's centre, with y pointing down. */
export function findSliceAt (slices, { x, y }) {
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1
  return slices.find(slice => turn < slice.endTurn) ?? slices.at(-1)
}

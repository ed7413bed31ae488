// A loop over any number of items that lets the JavaScript thread draw and take input between slices.

const SLICE_DURATION_MS = 10

/** Calls the synchronous visit(item, index) for each item, in order. */
export async function forEachInSlices (items, visit) {
  let sliceStartMs = Date.now()
  for (let index = 0; index < items.length; index++) {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise(resolve => setTimeout(resolve))
      sliceStartMs = Date.now()
    }
    visit(items[index], index)
  }
}

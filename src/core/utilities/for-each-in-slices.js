// A loop over any number of items that lets the JavaScript thread draw and take input between slices.

const SLICE_DURATION_MS = 10
const IDLE_CALLBACK_TIMEOUT_MS = 1

// Android suspends timers in the background, which would stall a job that holds the library lock. Idle callbacks
// still run there. Node has none.
function yieldToEventLoop () {
  const { requestIdleCallback } = globalThis
  return new Promise(resolve => requestIdleCallback ? requestIdleCallback(resolve, { timeout: IDLE_CALLBACK_TIMEOUT_MS }) : setTimeout(resolve))
}

/** Calls the synchronous visit(item, index) for each item, in order. */
export async function forEachInSlices (items, visit) {
  let sliceStartMs = Date.now()
  for (let index = 0; index < items.length; index++) {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop()
      sliceStartMs = Date.now()
    }
    visit(items[index], index)
  }
}

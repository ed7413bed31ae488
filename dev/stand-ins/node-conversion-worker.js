export function createNodeConversionWorker () {
  return { Host: () => null }
}

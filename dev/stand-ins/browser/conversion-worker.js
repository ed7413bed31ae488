export function createBrowserConversionWorker () {
  return { Host: () => null }
}

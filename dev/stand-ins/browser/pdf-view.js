export function createPdfView () {
  return () => null
}

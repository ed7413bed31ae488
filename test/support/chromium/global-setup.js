import { startPreviewServer } from '#dev/automation/preview-server.js'

export default async function startServer () {
  globalThis.previewServer = await startPreviewServer()
  process.env.PREVIEW_URL = globalThis.previewServer.url
}

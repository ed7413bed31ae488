// Gives the preview the offline page under /webview/, built exactly as for the phones.

import { getPageFiles } from '../../scripts/build-webview/get-page-files.mjs'

export function createWebviewPlugin () {
  let latestFiles = Promise.resolve()

  // Each page load checks for changed sources, after any check that is still running.
  function refreshFiles () {
    latestFiles = latestFiles.then(getPageFiles, getPageFiles)
    return latestFiles
  }

  async function serveFile (request, response, next) {
    const name = request.url.slice(1)
    const isPage = name === 'index.html'
    const files = await ((!isPage && await latestFiles) || refreshFiles())
    if (!Object.hasOwn(files, name)) return next()
    response.setHeader('Content-Type', `${isPage ? 'text/html' : 'text/javascript'}; charset=utf-8`)
    response.end(files[name])
  }

  return {
    name: 'webview',

    configureServer (server) {
      server.middlewares.use('/webview', (request, response, next) => serveFile(request, response, next).catch(next))
    },

    async generateBundle () {
      for (const [name, source] of Object.entries(await getPageFiles())) {
        this.emitFile({ type: 'asset', fileName: `webview/${name}`, source })
      }
    }
  }
}

// Node module hooks: .sql files load as strings, and the project's .js files as ES modules.

import { readFile } from 'node:fs/promises'

const PROJECT_URL = new URL('..', import.meta.url).href

// bench/ is a package of its own, so the root package's #imports are resolved from here.
export function resolve (specifier, context, resolveNext) {
  return resolveNext(specifier, /^#(src|dev|test)\//.test(specifier) ? { ...context, parentURL: import.meta.url } : context)
}

export async function load (url, context, loadNext) {
  const isProjectFile = url.startsWith(PROJECT_URL) && !url.includes('/node_modules/')
  if (isProjectFile && url.endsWith('.sql')) {
    const sql = await readFile(new URL(url), 'utf8')
    return { format: 'module', source: `export default ${JSON.stringify(sql)}`, shortCircuit: true }
  }
  return loadNext(url, isProjectFile && url.endsWith('.js') ? { ...context, format: 'module' } : context)
}

// Reads the files of a checkout. Every path is relative to its root.

import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { DOMParser } from '@xmldom/xmldom'
import plist from 'plist'

const GENERATED_DIRECTORY_NAMES = ['Pods', 'build', 'DerivedData', '.gradle', '.cxx']

export const findMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1])

export function openProject (rootDirectory) {
  const resolvePath = relativePath => path.resolve(rootDirectory, relativePath)
  const readText = relativePath => readFileSync(resolvePath(relativePath), 'utf8')

  function listFiles (directory, namePattern) {
    return readdirSync(resolvePath(directory), { withFileTypes: true }).flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`
      if (entry.isDirectory()) return GENERATED_DIRECTORY_NAMES.includes(entry.name) ? [] : listFiles(entryPath, namePattern)
      return namePattern.test(entry.name) ? [entryPath] : []
    })
  }

  function readXml (relativePath) {
    const errorHandler = (level, message) => { throw new Error(`${relativePath} is not well-formed: ${message}`) }
    return new DOMParser({ errorHandler }).parseFromString(readText(relativePath), 'text/xml')
  }

  return {
    resolvePath,
    readText,
    listFiles,
    readXml,
    hasFile: relativePath => existsSync(resolvePath(relativePath)),
    readPlist: relativePath => plist.parse(readText(relativePath)),
    // Gradle, Ruby and properties files, so that a setting that is commented out does not count.
    readCode: relativePath => readText(relativePath).replace(/^\s*(#|\/\/).*$/gm, ''),
    listDependencies: () => Object.keys(JSON.parse(readText('package.json')).dependencies)
  }
}

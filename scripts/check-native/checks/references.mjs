// What native code refers to by name exists: SQL resources, fonts, colours, directory ids, Android resources and classes.

import path from 'node:path'

import { findMatches } from '../project.mjs'

const ANDROID_MAIN_DIRECTORY = 'android/app/src/main'
const DIRECTORY_ID_PATTERN = /['"](00000000-[\d-]+)['"]/g

function listAndroidResources (project) {
  return project.listFiles(`${ANDROID_MAIN_DIRECTORY}/res`, /\.xml$/).flatMap(filePath => {
    const type = path.basename(path.dirname(filePath)).split('-')[0]
    const text = project.readText(filePath)
    if (type === 'values') return [...text.matchAll(/<(\w+) name="(\w+)"/g)].map(([, tagName, name]) => `${tagName}/${name}`)
    return [`${type}/${path.basename(filePath, '.xml')}`, ...findMatches(text, /"@\+(id\/\w+)"/g)]
  })
}

function listReferenceKinds (project) {
  const androidResources = listAndroidResources(project)
  const directoryIds = findMatches(project.readText('src/core/library/system-directories.js'), DIRECTORY_ID_PATTERN)
  const iosAssetPaths = project.listFiles('ios', /^Contents\.json$/)
  return [
    { kind: 'SQL resource', pattern: /"((?:select|insert|create)-[a-z-]+)"/g, exists: name => project.hasFile(`src/core/database/sql/${name}.sql`) },
    { kind: 'font', pattern: /\b(\w+Mono-\w+)/g, exists: name => project.hasFile(`assets/fonts/${name}.otf`) },
    { kind: 'directory id', pattern: DIRECTORY_ID_PATTERN, exists: id => directoryIds.includes(id) },
    { kind: 'asset', pattern: /(?:\bColor\(|named: )"(\w+)"/g, exists: name => iosAssetPaths.some(assetPath => assetPath.includes(`/${name}.`)) },
    { kind: 'resource', pattern: /(?<!android\.)\bR\.(\w+\.\w+)/g, exists: name => androidResources.includes(name.replace('.', '/')) },
    // AppCompat provides the abc_ resources.
    { kind: 'resource', pattern: /[">]@(\w+\/(?!abc_)\w+)/g, exists: name => androidResources.includes(name) },
    {
      kind: 'class',
      pattern: /android:name="\.([\w.]+)"/g,
      exists: name => project.hasFile(`${ANDROID_MAIN_DIRECTORY}/java/app/sheaf/files/${name.replaceAll('.', '/')}.kt`)
    }
  ]
}

export function findProblems (project) {
  const referenceKinds = listReferenceKinds(project)
  const filePaths = [...project.listFiles('ios', /\.(swift|plist)$/), ...project.listFiles(ANDROID_MAIN_DIRECTORY, /\.(kt|xml)$/)]
  return filePaths.flatMap(filePath => referenceKinds.flatMap(({ kind, pattern, exists }) =>
    findMatches(project.readText(filePath), pattern).filter(name => !exists(name)).map(name => `${filePath}: ${kind} ${name} does not exist`)))
}

// Every source is in its target, every referenced file exists, and the app embeds both extensions.

import path from 'node:path'

import xcode from 'xcode'

import { findMatches } from '../project.mjs'
import { readXcodeTargets, XCODE_PROJECT_PATH } from '../xcode-targets.mjs'

const EXTENSION_NAMES = ['ShareExtension', 'FileProviderExtension']
const SOURCE_PATTERN = /\.(swift|m)$/

// The second parser is independent of the one that reads the targets.
function findDanglingIds (project) {
  const { objects } = xcode.project(project.resolvePath(XCODE_PROJECT_PATH)).parseSync().hash.project
  const definedIds = new Set(Object.values(objects).flatMap(Object.keys))
  return findMatches(project.readText(XCODE_PROJECT_PATH), /\b([0-9A-F]{24})\b/g)
    .filter(id => !definedIds.has(id))
    .map(id => `object ${id} is referenced but not defined`)
}

// A target needs the files of its own directory, and each file of Shared/ whose type they name.
function listRequiredPaths (project, target) {
  const ownPaths = project.listFiles(`ios/${target.name}`, SOURCE_PATTERN)
  const code = [...ownPaths, ...target.sourcePaths.filter(project.hasFile)].map(project.readCode).join('\n')
  const sharedPaths = project.listFiles('ios/Shared', SOURCE_PATTERN)
    .filter(sharedPath => new RegExp(`\\b${path.basename(sharedPath, '.swift')}\\b`).test(code))
  return [...ownPaths, ...sharedPaths, ...project.listFiles(`ios/${target.name}`, /\.xcprivacy$/), 'src/core/database/sql']
}

function findTargetProblems (project, target) {
  const memberPaths = [...target.sourcePaths, ...target.resourcePaths]
  const settingPaths = target.configurations.flatMap(settings => [`ios/${settings.INFOPLIST_FILE}`, `ios/${settings.CODE_SIGN_ENTITLEMENTS}`])
  return [
    ...listRequiredPaths(project, target).filter(filePath => !memberPaths.includes(filePath))
      .map(filePath => `${filePath} is missing from target ${target.name}`),
    ...[...memberPaths, ...settingPaths].filter(filePath => !project.hasFile(filePath))
      .map(filePath => `target ${target.name} refers to ${filePath}, which does not exist`)
  ]
}

function findEmbeddingProblems (targets) {
  const app = targets.find(({ name }) => name === 'Sheaf')
  return EXTENSION_NAMES.filter(extensionName => {
    const extension = targets.find(({ name }) => name === extensionName)
    return !app.dependencyIds.includes(extension?.id) || !app.embeddedProductIds.includes(extension?.productId)
  }).map(extensionName => `target Sheaf does not build and embed ${extensionName}`)
}

export function findProblems (project) {
  const danglingIdProblems = findDanglingIds(project)
  if (danglingIdProblems.length > 0) return danglingIdProblems
  const targets = readXcodeTargets(project)
  return [...targets.flatMap(target => findTargetProblems(project, target)), ...findEmbeddingProblems(targets)]
}

// The entitlements, the property lists, Swift and JavaScript all name one App Group.

import { findMatches } from '../project.mjs'

const APP_GROUP_PATTERN = /['"](group\.[\w.-]+)['"]/g

export function findProblems (project) {
  const [expectedId] = findMatches(project.readText('ios/Shared/Store.swift'), APP_GROUP_PATTERN)
  const providerPlistPath = 'ios/FileProviderExtension/Info.plist'
  const uses = [
    ...project.listFiles('ios', /\.entitlements$/).map(path => [path, project.readPlist(path)['com.apple.security.application-groups']?.join()]),
    ['ios/Sheaf/Info.plist', project.readPlist('ios/Sheaf/Info.plist').RNNitroSQLite_AppGroup],
    [providerPlistPath, project.readPlist(providerPlistPath).NSExtension.NSExtensionFileProviderDocumentGroup],
    ...project.listFiles('src/platform', /\.js$/).flatMap(path => findMatches(project.readText(path), APP_GROUP_PATTERN).map(id => [path, id]))
  ]
  return uses.filter(([, id]) => id !== expectedId).map(([path, id]) => `${path} has App Group ${id}, but Store.swift has ${expectedId}`)
}

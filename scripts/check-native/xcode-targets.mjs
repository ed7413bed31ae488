// Reads the targets of the Xcode project, with the paths of their sources and resources.

import path from 'node:path'

import { parse } from '@bacons/xcode/json'

export const XCODE_PROJECT_PATH = 'ios/Sheaf.xcodeproj/project.pbxproj'

function collectFilePaths (objects, id, parentPath) {
  const object = objects[id]
  if (object.sourceTree !== '<group>') return []
  const objectPath = path.posix.join(parentPath, object.path ?? '')
  return object.children ? object.children.flatMap(childId => collectFilePaths(objects, childId, objectPath)) : [[id, objectPath]]
}

export function readXcodeTargets (project) {
  const { objects, rootObject } = parse(project.readText(XCODE_PROJECT_PATH))
  const pathsById = new Map(collectFilePaths(objects, objects[rootObject].mainGroup, 'ios'))

  return objects[rootObject].targets.map(id => {
    const target = objects[id]
    const phases = target.buildPhases.map(phaseId => objects[phaseId])
    const getFileIds = isa => phases.filter(phase => phase.isa === isa).flatMap(phase => phase.files).map(fileId => objects[fileId].fileRef)
    return {
      id,
      name: target.name,
      productId: target.productReference,
      dependencyIds: target.dependencies.map(dependencyId => objects[dependencyId].target),
      embeddedProductIds: getFileIds('PBXCopyFilesBuildPhase'),
      sourcePaths: getFileIds('PBXSourcesBuildPhase').map(fileId => pathsById.get(fileId)),
      resourcePaths: getFileIds('PBXResourcesBuildPhase').map(fileId => pathsById.get(fileId)),
      configurations: objects[target.buildConfigurationList].buildConfigurations.map(configurationId => objects[configurationId].buildSettings)
    }
  })
}

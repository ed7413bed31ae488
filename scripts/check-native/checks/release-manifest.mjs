// The Android release has only the permissions that Sheaf uses, and no install referrer.
// It merges the manifests of the app and of its npm packages. Those of Maven artifacts are not available here.

const ALLOWED_PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'WAKE_LOCK']
  .map(name => `android.permission.${name}`)

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml'

function readPermissions (project, path) {
  return Array.from(project.readXml(path).getElementsByTagName('uses-permission'), element => ({
    path,
    name: element.getAttribute('android:name'),
    isRemoval: element.getAttribute('tools:node') === 'remove'
  }))
}

export function findProblems (project) {
  const libraryPaths = project.listDependencies()
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(project.hasFile)
    .flatMap(directory => project.listFiles(directory, /^AndroidManifest.*\.xml$/))
  const permissions = [RELEASE_MANIFEST_PATH, 'android/app/src/main/AndroidManifest.xml', ...libraryPaths]
    .flatMap(path => readPermissions(project, path))
  const removedNames = permissions.filter(({ path, isRemoval }) => isRemoval && path === RELEASE_MANIFEST_PATH).map(({ name }) => name)

  const problems = permissions
    .filter(({ path, name, isRemoval }) => !isRemoval && !ALLOWED_PERMISSIONS.includes(name) && (path === RELEASE_MANIFEST_PATH || !removedNames.includes(name)))
    .map(({ path, name }) => `${name} from ${path} reaches the release manifest`)
  if (!project.readCode('android/app/build.gradle').includes('exclude group: "com.android.installreferrer"')) {
    problems.push('android/app/build.gradle does not exclude com.android.installreferrer')
  }
  return problems
}

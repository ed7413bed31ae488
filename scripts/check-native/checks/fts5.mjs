// Both builds compile SQLite with FTS5, and Android with an in-memory temporary store. No test on the stand-ins would notice.

const ANDROID_FLAGS = ['-DSQLITE_ENABLE_FTS5=1', '-DSQLITE_TEMP_STORE=3']

export function findProblems (project) {
  const androidFlags = project.readCode('android/gradle.properties').match(/^nitroSqliteFlags=(.*)/m)?.[1].split(';') ?? []
  const problems = ANDROID_FLAGS.filter(flag => !androidFlags.includes(flag)).map(flag => `android/gradle.properties: nitroSqliteFlags lacks ${flag}`)
  if (!/'RNNitroSQLite'[^]*GCC_PREPROCESSOR_DEFINITIONS.*'SQLITE_ENABLE_FTS5=1'/.test(project.readCode('ios/Podfile'))) {
    problems.push('ios/Podfile: target RNNitroSQLite lacks SQLITE_ENABLE_FTS5=1')
  }
  return problems
}

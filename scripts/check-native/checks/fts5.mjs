// Both builds compile SQLite with FTS5. The stand-ins always have it, so no other test would notice.

export function findProblems (project) {
  const problems = []
  if (!/^nitroSqliteFlags=.*-DSQLITE_ENABLE_FTS5=1/m.test(project.readCode('android/gradle.properties'))) {
    problems.push('android/gradle.properties: nitroSqliteFlags lacks -DSQLITE_ENABLE_FTS5=1')
  }
  if (!/'RNNitroSQLite'[^]*GCC_PREPROCESSOR_DEFINITIONS.*'SQLITE_ENABLE_FTS5=1'/.test(project.readCode('ios/Podfile'))) {
    problems.push('ios/Podfile: target RNNitroSQLite lacks SQLITE_ENABLE_FTS5=1')
  }
  return problems
}

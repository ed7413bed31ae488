export const searchStatements = []

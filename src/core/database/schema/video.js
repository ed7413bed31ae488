export const videoStatements = []

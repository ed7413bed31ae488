export const audioStatements = []

export const providerStatements = []

// The roles that set a track apart from the ordinary one of its language, and the words that mark them.

const ROLES = [
  { id: 'commentary', label: 'Commentary', pattern: /\bcommentary\b/i },
  { id: 'description', label: 'Audio description', pattern: /\b(?:audio description|descriptive)\b/i },
  // "Dialogue + Signs" and "Non-forced" are complete tracks.
  { id: 'forced', label: 'Forced', pattern: /^(?!.*\b(?:full|dialogue|non.?forced)\b).*\b(?:forced|foreign|signs)\b/i },
  { id: 'sdh', label: 'SDH', pattern: /\b(?:sdh|cc|hearing.impaired)\b/i }
]

export const findRole = text => ROLES.find(role => role.pattern.test(text))?.id ?? null

export const getRoleLabel = roleId => ROLES.find(role => role.id === roleId).label

// The notice for a binary file that has a text extension.

const BINARY_NOTICE = 'This doesn’t look like text. The file may be damaged, or its extension may be wrong.'

// NUL alone also occurs in truncated logs, and U+FFFD alone in text that is decoded in the wrong encoding.
export function getBinaryNotice (texts) {
  return ['\0', '\uFFFD'].every(character => texts.some(text => text.includes(character))) ? BINARY_NOTICE : null
}

// Removes the colour and cursor sequences that programs write into logs and exports.

// eslint-disable-next-line no-control-regex
const CONTROL_SEQUENCE_PATTERN = /\x1b\[[\d;?]*[A-Za-z]/g

export const stripTerminalCodes = text => text.replace(CONTROL_SEQUENCE_PATTERN, '')

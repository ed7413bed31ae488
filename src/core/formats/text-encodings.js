// The encodings offered when detection gets a text or subtitle file wrong. `id` is a WHATWG encoding label.

export const TEXT_ENCODINGS = [
  { id: 'utf-8', label: 'Unicode' },
  { id: 'utf-16le', label: 'Unicode, 16-bit' },
  { id: 'windows-1256', label: 'Arabic' },
  { id: 'windows-1257', label: 'Baltic' },
  { id: 'windows-1250', label: 'Central European' },
  { id: 'iso-8859-2', label: 'Central European, ISO' },
  { id: 'gb18030', label: 'Chinese, simplified' },
  { id: 'big5', label: 'Chinese, traditional' },
  { id: 'windows-1251', label: 'Cyrillic' },
  { id: 'koi8-r', label: 'Cyrillic, KOI8' },
  { id: 'windows-1253', label: 'Greek' },
  { id: 'windows-1255', label: 'Hebrew' },
  { id: 'shift_jis', label: 'Japanese' },
  { id: 'euc-jp', label: 'Japanese, EUC' },
  { id: 'euc-kr', label: 'Korean' },
  { id: 'windows-874', label: 'Thai' },
  { id: 'windows-1254', label: 'Turkish' },
  { id: 'windows-1258', label: 'Vietnamese' },
  { id: 'windows-1252', label: 'Western European' }
]

// The formats that the app tells apart. The first extension of each is its usual one.

const CODE_EXTENSIONS = `js jsx mjs cjs ts tsx mts cts json jsonc json5 jsonl ndjson ipynb py pyi rb php java kt kts swift m mm
  c h cc cpp cxx hpp cs fs go rs dart scala groovy gradle lua pl pm r jl ex exs erl hs clj ml zig nim sh bash zsh fish bat
  cmd ps1 sql graphql gql proto html htm xhtml xml plist xsl css scss sass less vue svelte astro yml yaml toml ini cfg conf
  properties env tf cmake mk tex diff patch asm s vb sol`

// format: [typeGroup, mimeType, extensions]
const DEFINITIONS = {
  jpeg: ['image', 'image/jpeg', 'jpg jpeg jpe jfif'],
  png: ['image', 'image/png', 'png'],
  gif: ['image', 'image/gif', 'gif'],
  webp: ['image', 'image/webp', 'webp'],
  heic: ['image', 'image/heic', 'heic heif hif'],
  tiff: ['image', 'image/tiff', 'tiff tif'],
  bmp: ['image', 'image/bmp', 'bmp'],
  hdr: ['image', 'image/vnd.radiance', 'hdr'],
  svg: ['image', 'image/svg+xml', 'svg'],
  dng: ['image', 'image/x-adobe-dng', 'dng'],
  cr2: ['image', 'image/x-canon-cr2', 'cr2'],
  nef: ['image', 'image/x-nikon-nef', 'nef'],
  arw: ['image', 'image/x-sony-arw', 'arw'],
  mkv: ['video', 'video/x-matroska', 'mkv'],
  avi: ['video', 'video/x-msvideo', 'avi'],
  flv: ['video', 'video/x-flv', 'flv'],
  wmv: ['video', 'video/x-ms-wmv', 'wmv asf'],
  mov: ['video', 'video/quicktime', 'mov'],
  mp4: ['video', 'video/mp4', 'mp4 m4v 3gp'],
  webm: ['video', 'video/webm', 'webm'],
  mpegts: ['video', 'video/mp2t', 'm2ts'],
  mpeg: ['video', 'video/mpeg', 'mpg mpeg vob'],
  flac: ['audio', 'audio/flac', 'flac'],
  ogg: ['audio', 'audio/ogg', 'ogg oga'],
  opus: ['audio', 'audio/ogg', 'opus'],
  aac: ['audio', 'audio/aac', 'aac'],
  mp3: ['audio', 'audio/mpeg', 'mp3'],
  m4a: ['audio', 'audio/mp4', 'm4a m4b'],
  wav: ['audio', 'audio/wav', 'wav'],
  wma: ['audio', 'audio/x-ms-wma', 'wma'],
  aiff: ['audio', 'audio/aiff', 'aiff aif'],
  pdf: ['document', 'application/pdf', 'pdf'],
  rtf: ['document', 'application/rtf', 'rtf'],
  docx: ['document', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document', 'docx docm dotx'],
  doc: ['document', 'application/msword', 'doc dot'],
  xlsx: ['document', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'xlsx xlsm xltx'],
  xls: ['document', 'application/vnd.ms-excel', 'xls'],
  pptx: ['document', 'application/vnd.openxmlformats-officedocument.presentationml.presentation', 'pptx pptm ppsx'],
  ppt: ['document', 'application/vnd.ms-powerpoint', 'ppt pps'],
  text: ['text', 'text/plain', 'txt text log nfo rst adoc org'],
  markdown: ['text', 'text/markdown', 'md markdown mdown mdx'],
  csv: ['text', 'text/csv', 'csv'],
  tsv: ['text', 'text/tab-separated-values', 'tsv tab'],
  srt: ['text', 'application/x-subrip', 'srt'],
  vtt: ['text', 'text/vtt', 'vtt'],
  ass: ['text', 'text/x-ssa', 'ass ssa'],
  code: ['code', 'text/plain', CODE_EXTENSIONS],
  zip: ['archive', 'application/zip', 'zip'],
  otherArchive: ['archive', 'application/octet-stream', '7z rar tar gz tgz bz2 xz zst'],
  // These are zip or text containers, which their content alone would misclassify.
  unknown: ['other', 'application/octet-stream', 'apk ipa jar aar epub odt ods odp pages numbers sketch fig xd usdz eps']
}

export const FILE_FORMATS = Object.fromEntries(
  Object.entries(DEFINITIONS).map(([format, [typeGroup, mimeType, extensions]]) => (
    [format, { format, typeGroup, mimeType, extensions: extensions.split(/\s+/) }]
  ))
)

const FORMATS_BY_EXTENSION = new Map(
  Object.values(FILE_FORMATS).flatMap(({ format, extensions }) => extensions.map(extension => [extension, format]))
)

export function findFormatByExtension (extension) {
  return FORMATS_BY_EXTENSION.get(extension)
}

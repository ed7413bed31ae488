// Recognizes a format from the first bytes of a file.

export const SIGNATURE_LENGTH = 4096

const TRANSPORT_PACKET_LAYOUTS = [{ offset: 0, size: 188 }, { offset: 4, size: 192 }]
const TRANSPORT_SYNC_BYTE = 0x47

// Patterns over the header with one character for each byte. The first match wins.
/* eslint-disable no-control-regex */
const SIGNATURES = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n\x1a\n/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['heic', /^.{4}ftyp(heic|heix|hevc|mif1|msf1)/s],
  ['cr2', /^II\*\0.{4}CR/s],
  // A TIFF file with the DNGVersion tag.
  ['dng', /^(II\*\0.*\x12\xc6\x01\0\x04\0\0\0|MM\0\*.*\xc6\x12\0\x01\0\0\0\x04)/s],
  ['tiff', /^(II\*\0|MM\0\*)/],
  ['bmp', /^BM.{4}\0\0\0\0/s],
  ['hdr', /^#\?(RADIANCE|RGBE)/],
  ['webm', /^\x1a\x45\xdf\xa3.{0,64}webm/s],
  ['mkv', /^\x1a\x45\xdf\xa3/],
  ['avi', /^RIFF.{4}AVI /s],
  ['flv', /^FLV\x01/],
  ['wmv', /^\x30\x26\xb2\x75\x8e\x66\xcf\x11/],
  ['m4a', /^.{4}ftypM4[AB] /s],
  ['mov', /^.{4}ftypqt {2}/s],
  ['mp4', /^.{4}ftyp(iso|mp4|avc1|M4V|3g|dash)/s],
  ['mpeg', /^\0\0\x01[\xba\xb3]/],
  ['flac', /^fLaC/],
  ['opus', /^OggS.{24}OpusHead/s],
  ['ogg', /^OggS\0/],
  ['aac', /^\xff[\xf1\xf9]/],
  ['mp3', /^(ID3[\x02-\x04]|\xff[\xfb\xfa\xf3\xf2])/],
  ['wav', /^RIFF.{4}WAVE/s],
  ['aiff', /^FORM.{4}AIF[FC]/s],
  ['pdf', /^%PDF-/],
  ['rtf', /^\{\\rtf/],
  ['docx', /^PK\x03\x04(?=.*(\[Content_Types\]|_rels\/)).*word\//s],
  ['xlsx', /^PK\x03\x04(?=.*(\[Content_Types\]|_rels\/)).*xl\//s],
  ['pptx', /^PK\x03\x04(?=.*(\[Content_Types\]|_rels\/)).*ppt\//s],
  ['zip', /^PK(\x03\x04|\x05\x06)/],
  ['doc', /^\xd0\xcf\x11\xe0.{508}\xec\xa5/s],
  ['xls', /^\xd0\xcf\x11\xe0.{508}\x09\x08/s],
  ['otherArchive', /^(7z\xbc\xaf|Rar!\x1a|\x1f\x8b\x08|\xfd7zXZ|.{257}ustar)/s],
  ['svg', /^(\xef\xbb\xbf)?\s*(<[?!][^>]*>\s*)*<svg[\s>]/],
  ['code', /^#!\s*\//],
  // A UTF-16 byte order mark, or no control characters other than white space and escape.
  ['text', /^(\xff\xfe|\xfe\xff|[^\0-\x08\x0e-\x19\x1c-\x1f]+$)/]
]
/* eslint-enable no-control-regex */

function isTransportStream (header) {
  return header.includes(0) && TRANSPORT_PACKET_LAYOUTS.some(({ offset, size }) => (
    [0, 1, 2].every(packetIndex => header[offset + packetIndex * size] === TRANSPORT_SYNC_BYTE)
  ))
}

export function findFormatBySignature (header) {
  if (isTransportStream(header)) return 'mpegts'
  const characters = String.fromCharCode.apply(null, header)
  return SIGNATURES.find(([, pattern]) => pattern.test(characters))?.[0]
}

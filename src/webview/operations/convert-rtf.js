// Converts an RTF file to unsanitized flowing HTML.

import { parseOffice } from 'officeparser'

export async function convertRtf (bytes) {
  const parsed = await parseOffice(bytes, { fileType: 'rtf', extractAttachments: true })
  const { value } = await parsed.to('html', { htmlConfig: { standalone: false } })
  return { html: value }
}

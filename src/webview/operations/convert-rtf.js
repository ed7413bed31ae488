// Converts an RTF file to unsanitized flowing HTML.

import { parseOffice } from 'officeparser'

// officeparser guesses headings from font sizes, and carries a guess on to the paragraphs that follow.
// The text's own size and weight already set a heading apart.
function demoteHeadings (nodes) {
  for (const node of nodes) {
    if (node.type === 'heading') node.type = 'paragraph'
    demoteHeadings(node.children ?? [])
  }
}

export async function convertRtf (bytes) {
  const parsed = await parseOffice(bytes, { fileType: 'rtf', extractAttachments: true })
  demoteHeadings(parsed.content)
  const { value } = await parsed.to('html', { htmlConfig: { standalone: false } })
  return { html: value }
}

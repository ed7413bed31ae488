// The text of a DOCX, PPTX or RTF file, from officeparser's syntax tree.

import { parseOffice } from 'officeparser'

function getNodeText (node) {
  const ownText = node.children?.length > 0 ? node.children.map(getNodeText).join('') : node.text ?? ''
  const noteText = (node.notes ?? []).map(note => `\n${getNodeText(note)}`).join('')
  return node.type === 'text' ? ownText + noteText : `${ownText}${noteText}\n`
}

const getText = nodes => nodes.map(getNodeText).join('').replace(/\n{2,}/g, '\n')

export async function readParsedSections (bytes, format) {
  const { content, auxiliary } = await parseOffice(bytes, { fileType: format })
  if (format === 'pptx') {
    return content.filter(node => node.type === 'slide').map((slide, index) => ({ text: getText([slide]), position: { slide: index + 1 } }))
  }
  return [{ text: getText([...content, ...auxiliary?.headers ?? [], ...auxiliary?.footers ?? []]), position: {} }]
}

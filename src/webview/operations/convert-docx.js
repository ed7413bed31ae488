// Converts a DOCX file to unsanitized flowing HTML, for the reading view.

import mammoth from 'mammoth'

const STYLE_MAP = ['u => u', "p[style-name='Title'] => h1:fresh", "p[style-name='Subtitle'] => h3:fresh", "p[style-name='Quote'] => blockquote:fresh"]

export async function convertDocx (bytes) {
  // mammoth's browser build reads `arrayBuffer`, and its Node build `buffer`.
  const { value } = await mammoth.convertToHtml({ arrayBuffer: bytes, buffer: bytes }, { styleMap: STYLE_MAP })
  return { html: value }
}

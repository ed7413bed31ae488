// An Office file as sections of plain text: all that the viewer shows of DOC and PPT, and the reading view of PPTX.

import { readOfficeSections } from '../extraction/read-office-sections.js'

export const readOfficeText = (bytes, { format }) => readOfficeSections(bytes, format)

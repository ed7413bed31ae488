// Each text sample is decoded and shown with its expected_text.

import { openDocument } from '#dev/automation/documents.js'

import { expectDocumentText } from '../expect-document-text.mjs'

export function listCases ({ readSamples }) {
  return readSamples('text').map(({ name, path, expected }) => ({
    name,
    async run ({ openApp }) {
      const { page } = await openApp()
      await openDocument(page, { path })
      await expectDocumentText(page, expected.expected_text)
    }
  }))
}

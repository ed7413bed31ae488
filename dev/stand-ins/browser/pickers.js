// The document and photo pickers, over the browser's file chooser.

import { AppError } from '#src/core/errors.js'

function chooseFiles ({ accept = '', allowsMultiple }) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: allowsMultiple })
    input.addEventListener('change', () => resolve([...input.files]))
    input.addEventListener('cancel', () => resolve([]))
    input.click()
  })
}

async function pickSources (fileSystem, options) {
  return (await chooseFiles(options)).map(file => ({
    name: file.name,
    sizeBytes: file.size,
    writeTo: async path => fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()))
  }))
}

export function createBrowserDocumentPicker ({ fileSystem }) {
  return { pickFiles: ({ allowsMultiple }) => pickSources(fileSystem, { allowsMultiple }) }
}

export function createBrowserPhotoPicker ({ fileSystem }) {
  const photoPicker = {
    async pickPhotos () {
      if (!photoPicker.hasPermission) throw new AppError('PERMISSION_DENIED', 'pickPhotos: photo library access was denied')
      return pickSources(fileSystem, { accept: 'image/*,video/*', allowsMultiple: true })
    },
    hasPermission: true
  }
  return photoPicker
}

// The panel beside the phone frame: what the phone's user, or the system, does outside the app.

import { createElement } from './create-element.js'

const UNLOCK_RESULTS = { success: 'Succeeds', cancelled: 'Is cancelled', failed: 'Fails', lockedOut: 'Locked out' }

const createButton = (label, onclick) => createElement('button', { onclick }, label)
const createGroup = (title, ...controls) => createElement('fieldset', {}, createElement('legend', {}, title), ...controls)

function createCheckbox (label, checked, onChange) {
  return createElement('label', {}, label, createElement('input', { type: 'checkbox', checked, onchange: event => onChange(event.target.checked) }))
}

function createSelect (label, labelsByValue, onChange) {
  const options = Object.entries(labelsByValue).map(([value, text]) => createElement('option', { value }, text))
  return createElement('label', {}, label, createElement('select', { onchange: event => onChange(event.target.value) }, ...options))
}

function createShareButton (phone) {
  const input = createElement('input', { type: 'file', multiple: true })
  input.addEventListener('change', async () => {
    const files = await Promise.all([...input.files].map(async file => ({ name: file.name, bytes: await phone.readBytes(file) })))
    input.value = ''
    await phone.getControls().shareFiles({ files })
  })
  return createButton('Share files to Sheaf…', () => input.click())
}

export function createControlsPanel (phone) {
  function setIsInBackground (isInBackground) {
    phone.element.classList.toggle('in-background', isInBackground)
    phone.getControls().setAppState(isInBackground ? 'background' : 'active')
  }

  return createElement('aside', { className: 'controls-panel' },
    createElement('h1', {}, 'Sheaf'),
    createElement('p', {}, 'A preview on a simulated phone. Its files last until the page reloads.'),
    createGroup('Actions',
      createShareButton(phone),
      createButton('Rotate', phone.rotate),
      createButton('Android back', () => phone.getPlatform().backButton.press())
    ),
    createGroup('Device',
      createCheckbox('App in background', false, setIsInBackground),
      createCheckbox('Disk full', false, isFull => phone.getControls().setDiskFull(isFull)),
      createCheckbox('Photo access', true, hasPermission => phone.getControls().setHasPhotoPermission(hasPermission))
    ),
    createGroup('Vault',
      createCheckbox('Passcode set', true, isSet => phone.getControls().setHasPasscode(isSet)),
      createSelect('Unlock', UNLOCK_RESULTS, result => phone.getControls().setUnlockResult(result))
    )
  )
}

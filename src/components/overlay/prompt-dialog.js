// A dialog with one text field. It stays open, with the error beside the field, until onSubmit resolves.

import { useState } from 'react'

import { Dialog } from '#src/components/common/dialog.js'
import { TextField } from '#src/components/common/text-field.js'
import { getUserMessage } from '#src/core/errors.js'

export function PromptDialog ({ isOpen, close, title, message, initialValue = '', initialSelection, confirmLabel = 'Save', onSubmit, ...fieldProps }) {
  const [value, setValue] = useState(initialValue)
  // The selection is controlled only until the user types or moves the cursor.
  const [selection, setSelection] = useState(initialSelection)
  const [errorMessage, setErrorMessage] = useState(null)
  const [isSubmitting, setIsSubmitting] = useState(false)

  async function submitValue () {
    if (isSubmitting) return
    setIsSubmitting(true)
    try {
      await onSubmit?.(value)
      close(value)
    } catch (error) {
      setErrorMessage(getUserMessage(error))
      setIsSubmitting(false)
    }
  }

  function changeValue (nextValue) {
    setValue(nextValue)
    setSelection(undefined)
    setErrorMessage(null)
  }

  // A stray tap outside the dialog must not discard typed text.
  function closeIfUnchanged () {
    if (value === initialValue) close()
  }

  const actions = [
    { label: 'Cancel', variant: 'secondary', onPress: () => close() },
    { label: confirmLabel, isDisabled: isSubmitting, onPress: submitValue }
  ]

  return (
    <Dialog isOpen={isOpen} onClose={close} onScrimPress={closeIfUnchanged} title={title} message={message} actions={actions}>
      <TextField
        autoFocus
        value={value}
        selection={selection}
        error={errorMessage}
        returnKeyType='done'
        submitBehavior='submit'
        onChangeText={changeValue}
        onSelectionChange={() => setSelection(undefined)}
        onSubmitEditing={submitValue}
        {...fieldProps}
      />
    </Dialog>
  )
}

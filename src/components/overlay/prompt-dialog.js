// A dialog with one text field. It stays open, with the error beside the field, until onSubmit resolves.

import { useState } from 'react'

import { Dialog } from '#src/components/common/dialog.js'
import { TextField } from '#src/components/common/text-field.js'
import { getUserMessage } from '#src/core/errors.js'

export function PromptDialog ({ isOpen, close, title, message, label, initialValue = '', confirmLabel = 'Save', isSecure, onSubmit }) {
  const [value, setValue] = useState(initialValue)
  const [errorMessage, setErrorMessage] = useState(null)
  const [isSubmitting, setIsSubmitting] = useState(false)

  async function submitValue () {
    if (isSubmitting) return
    setIsSubmitting(true)
    try {
      await onSubmit?.(value)
      close(value)
    } catch (error) {
      setErrorMessage(error.userMessage ?? getUserMessage(error))
      setIsSubmitting(false)
    }
  }

  function changeValue (nextValue) {
    setValue(nextValue)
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
        label={label}
        value={value}
        error={errorMessage}
        isSecure={isSecure}
        returnKeyType='done'
        submitBehavior='submit'
        onChangeText={changeValue}
        onSubmitEditing={submitValue}
      />
    </Dialog>
  )
}

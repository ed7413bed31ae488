// Asks for the password of an encrypted document. The password is held in memory only while the viewer is open.

import FileLock from 'lucide-react-native/icons/file-lock'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '#src/components/common/button.js'
import { EmptyState } from '#src/components/common/empty-state.js'
import { TextField } from '#src/components/common/text-field.js'
import { spacing } from '#src/styles/spacing.js'

const FORM_WIDTH = 272

export function PasswordForm ({ title, rejectedPassword, onSubmit }) {
  const [password, setPassword] = useState('')
  const submitPassword = () => password && onSubmit(password)
  return (
    <EmptyState icon={FileLock} title={title} message='Enter its password to open it.'>
      <TextField
        autoFocus
        isSecure
        label='Password'
        value={password}
        error={password && password === rejectedPassword ? 'Incorrect password.' : null}
        returnKeyType='go'
        submitBehavior='submit'
        style={styles.field}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <Button label='Open' isDisabled={!password} style={styles.button} onPress={submitPassword} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  field: { width: FORM_WIDTH },
  button: { width: FORM_WIDTH, marginTop: spacing.sm }
})

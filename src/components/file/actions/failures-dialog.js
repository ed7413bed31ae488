// Names the items of a batch that failed, grouped by reason.

import { View } from 'react-native'

import { Dialog } from '#src/components/common/dialog.js'
import { FileName } from '#src/components/common/file-name.js'
import { Text } from '#src/components/common/text.js'
import { formatNumber } from '#src/core/formats/format-values.js'

const MAX_NAMES_PER_REASON = 100

export function FailuresDialog ({ isOpen, onClose, title, failures }) {
  const messages = [...new Set(failures.map(failure => failure.message))]
  return (
    <Dialog isOpen={isOpen} onClose={onClose} title={title} actions={[{ label: 'OK', onPress: () => onClose() }]}>
      {messages.map(message => {
        const names = failures.filter(failure => failure.message === message).map(failure => failure.name)
        const omittedCount = names.length - MAX_NAMES_PER_REASON
        return (
          <View key={message}>
            <Text variant='secondary' color='error'>{message}</Text>
            {names.slice(0, MAX_NAMES_PER_REASON).map((name, index) => <FileName key={index} name={name} canWrap variant='secondary' color='text' />)}
            {omittedCount > 0 && <Text variant='secondary'>{`and ${formatNumber(omittedCount)} more`}</Text>}
          </View>
        )
      })}
    </Dialog>
  )
}

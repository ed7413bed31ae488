// Presents sheets and dialogs from event handlers, as promises, in the caller's theme scope.

import { useContext, useMemo } from 'react'

import { Dialog } from '#src/components/common/dialog.js'
import { MenuSheet } from '#src/components/common/menu-sheet.js'
import { PlayerScopeContext } from '#src/styles/theme.js'

import { OverlayContext } from './overlay-provider.js'
import { PromptDialog } from './prompt-dialog.js'

export function useOverlays () {
  const controller = useContext(OverlayContext)
  const isPlayerScope = useContext(PlayerScopeContext)

  return useMemo(() => {
    const present = render => controller.present({ render, isPlayerScope })

    async function confirm ({ title, message, confirmLabel = 'OK', cancelLabel = 'Cancel', isDestructive = false }) {
      const isConfirmed = await present(({ isOpen, close }) => {
        const actions = [
          { label: cancelLabel, variant: 'secondary', onPress: () => close(false) },
          { label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary', onPress: () => close(true) }
        ]
        return <Dialog isOpen={isOpen} onClose={close} title={title} message={message} actions={actions} />
      })
      return isConfirmed === true
    }

    return {
      present,
      confirm,
      promptText: props => present(({ isOpen, close }) => <PromptDialog isOpen={isOpen} close={close} {...props} />),
      showMenu: props => present(({ isOpen, close }) => <MenuSheet isOpen={isOpen} onClose={close} {...props} />)
    }
  }, [controller, isPlayerScope])
}

// A failure's cause and the way forward. error is an AppError or an endpoint's error.

import RotateCw from 'lucide-react-native/icons/rotate-cw'

import { EmptyState } from './empty-state.js'

export function ErrorState ({ error, title = 'That didn’t load', message = error?.userMessage, onRetry, action, children }) {
  const retryAction = onRetry && { label: 'Try again', icon: RotateCw, onPress: () => onRetry() }
  return <EmptyState drawing='error' title={title} message={message} action={action ?? retryAction}>{children}</EmptyState>
}

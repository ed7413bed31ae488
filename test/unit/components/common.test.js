import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { Stepper } from '#src/components/common/stepper.js'
import { Text } from '#src/components/common/text.js'
import { ErrorBoundary } from '#src/components/shell/error-boundary.js'

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

test('a held Stepper button repeats until it is released', () => {
  jest.useFakeTimers()
  const onIncrement = jest.fn()
  render(<Stepper label='delay' value='0' onIncrement={onIncrement} />)
  fireEvent(screen.getByLabelText('Increase delay'), 'longPress')
  act(() => jest.advanceTimersByTime(400))
  fireEvent(screen.getByLabelText('Increase delay'), 'pressOut')
  act(() => jest.advanceTimersByTime(400))
  expect(onIncrement).toHaveBeenCalledTimes(5)
})

test('ErrorBoundary mounts its children again on Try again', () => {
  jest.spyOn(console, 'error').mockImplementation()
  const getContent = jest.fn(() => { throw new Error('render failed') })
  const Content = () => <Text>{getContent()}</Text>
  render(<ErrorBoundary><Content /></ErrorBoundary>)
  getContent.mockReturnValue('Recovered')
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  expect(screen.getByText('Recovered')).toBeOnTheScreen()
})

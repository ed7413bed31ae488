// Short messages that disappear by themselves.

import { createSlice, nanoid } from '@reduxjs/toolkit'

import { getUserMessage } from '#src/core/errors.js'
import { vaultLocked } from '#src/store/vault/slice.js'

const MAX_TOAST_COUNT = 3

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    showToast: {
      prepare: toast => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (toasts, { payload: toast }) => [...toasts.filter(({ message }) => message !== toast.message), toast].slice(-MAX_TOAST_COUNT)
    },
    dismissToast: (toasts, { payload: id }) => toasts.filter(toast => toast.id !== id)
  },
  // A toast may name a vault item.
  extraReducers: builder => builder.addCase(vaultLocked, () => [])
})

export const { showToast, dismissToast } = toastsSlice.actions

export const showErrorToast = error => showToast({ message: getUserMessage(error), tone: 'error' })

export const selectToasts = state => state.toasts

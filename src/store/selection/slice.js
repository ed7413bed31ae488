import { createSlice } from '@reduxjs/toolkit'

export const selectionSlice = createSlice({ name: 'selection', initialState: {}, reducers: {} })

import { createSlice } from '@reduxjs/toolkit'

export const audioSlice = createSlice({ name: 'audio', initialState: {}, reducers: {} })

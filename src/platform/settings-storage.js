// Synchronous key-value storage: getString(key) and setString(key, value).

import { MMKVLoader } from 'react-native-mmkv-storage'

export const settingsStorage = new MMKVLoader().initialize()

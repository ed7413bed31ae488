// The decoded copies that fast-image keeps of every image that it has displayed.

import FastImage from 'react-native-fast-image'

export const imageCache = {
  async clear () {
    await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()])
  }
}

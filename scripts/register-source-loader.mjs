// Passed to `node --import`, so that scripts can import src/ and dev/ without a bundler.

import { register } from 'node:module'

register('./source-loader.mjs', import.meta.url)

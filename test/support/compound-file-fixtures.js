// Small DOC and PPT files and encrypted Office packages, built in memory.

import { createCipheriv, createHash } from 'node:crypto'
import { CFB } from '@e965/xlsx'

function createCompoundFile (streams) {
  const container = CFB.utils.cfb_new()
  for (const [name, content] of Object.entries(streams)) CFB.utils.cfb_add(container, `/${name}`, content)
  return new Uint8Array(CFB.write(container, { type: 'buffer' }))
}

const encodeUint32s = (...values) => Buffer.from(Uint32Array.from(values).buffer)

export function createDoc (text, { isEncrypted = false } = {}) {
  const header = Buffer.alloc(1024)
  header.writeUInt16LE(0xa5ec, 0)
  header.writeUInt16LE(isEncrypted ? 0x0100 : 0, 0x0a)
  header.writeUInt32LE(header.length, 0x18)
  header.writeUInt32LE(text.length, 0x4c)
  const pieceTable = Buffer.concat([Buffer.of(2), encodeUint32s(16, 0, text.length), Buffer.alloc(2), encodeUint32s(header.length), Buffer.alloc(2)])
  return createCompoundFile({ WordDocument: Buffer.concat([header, Buffer.from(text, 'utf16le')]), '0Table': pieceTable })
}

const createRecord = (version, type, ...parts) => Buffer.concat([encodeUint32s(type << 16 | version, Buffer.concat(parts).length), ...parts])

// Each slide is { title, body }. The slides are stored in reverse, as they can be after the user reorders them.
export function createPpt (slides) {
  const slideList = slides.flatMap(({ title }, index) => [
    createRecord(0, 1011, encodeUint32s(slides.length + 1 - index)),
    createRecord(0, 4008, Buffer.from(title, 'latin1'))
  ])
  const records = [
    createRecord(0xf, 1000, createRecord(0xf, 4080, ...slideList)),
    ...slides.map(({ body }) => createRecord(0xf, 1006, createRecord(0, 4000, Buffer.from(body, 'utf16le')))).reverse()
  ]
  const getOffset = recordCount => Buffer.concat(records.slice(0, recordCount)).length
  const directoryOffset = getOffset(records.length)
  records.push(createRecord(0, 6002, encodeUint32s(records.length << 20 | 1, ...records.map((_, index) => getOffset(index)))))
  const editOffset = getOffset(records.length)
  records.push(createRecord(0, 4085, encodeUint32s(0, 0, 0, directoryOffset, 1)))
  return createCompoundFile({
    'PowerPoint Document': Buffer.concat(records),
    'Current User': createRecord(0, 4086, encodeUint32s(20, 0xe391c05f, editOffset))
  })
}

const AGILE_SPIN_COUNT = 100
const SALT = Buffer.alloc(16, 1)
const hashParts = (algorithm, ...parts) => createHash(algorithm).update(Buffer.concat(parts)).digest()

function hashPassword (algorithm, password, spinCount) {
  let digest = hashParts(algorithm, SALT, Buffer.from(password, 'utf16le'))
  for (let iteration = 0; iteration < spinCount; iteration++) digest = hashParts(algorithm, encodeUint32s(iteration), digest)
  return digest
}

function encrypt (cipherName, key, iv, bytes) {
  const padding = Buffer.alloc((16 - bytes.length % 16) % 16)
  return createCipheriv(cipherName, key, iv).setAutoPadding(false).update(Buffer.concat([bytes, padding]))
}

function encryptStandard (bytes, password) {
  const digest = hashParts('sha1', hashPassword('sha1', password, 50_000), encodeUint32s(0))
  const key = hashParts('sha1', Buffer.alloc(64).map((_, index) => 0x36 ^ (digest[index] ?? 0))).subarray(0, 16)
  const encryptBytes = plaintext => encrypt('aes-128-ecb', key, null, plaintext)
  const verifier = Buffer.alloc(16, 2)
  const header = encodeUint32s(0x00020003, 0x24, 32, 0x24, 0, 0x660e, 0x8004, 128, 0x18, 0, 0)
  const info = Buffer.concat([header, encodeUint32s(16), SALT, encryptBytes(verifier), encodeUint32s(20), encryptBytes(hashParts('sha1', verifier))])
  return { info, segments: [encryptBytes(bytes)] }
}

function encryptAgile (bytes, password, declaredSpinCount = AGILE_SPIN_COUNT) {
  const passwordHash = hashPassword('sha512', password, AGILE_SPIN_COUNT)
  const encryptValue = (blockKey, value) => (
    encrypt('aes-256-cbc', hashParts('sha512', passwordHash, Buffer.from(blockKey, 'hex')).subarray(0, 32), SALT, value).toString('base64')
  )
  const [verifier, key] = [Buffer.alloc(16, 2), Buffer.alloc(32, 3)]
  const parameters = `keyBits="256" hashAlgorithm="SHA512" saltValue="${SALT.toString('base64')}"`
  const xml = `<encryption><keyData ${parameters}/><p:encryptedKey spinCount="${declaredSpinCount}" ${parameters}
    encryptedVerifierHashInput="${encryptValue('fea7d2763b4b9e79', verifier)}"
    encryptedVerifierHashValue="${encryptValue('d7aa0f6d3061344e', hashParts('sha512', verifier))}"
    encryptedKeyValue="${encryptValue('146e0be7abacd0d6', key)}"/></encryption>`
  const segments = Array.from({ length: Math.ceil(bytes.length / 4096) }, (_, index) => (
    encrypt('aes-256-cbc', key, hashParts('sha512', SALT, encodeUint32s(index)).subarray(0, 16), bytes.subarray(index * 4096, (index + 1) * 4096))
  ))
  return { info: Buffer.concat([encodeUint32s(0x00040004, 0x40), Buffer.from(xml)]), segments }
}

export function encryptPackage (bytes, { password, scheme = 'agile', declaredSpinCount }) {
  const { info, segments } = (scheme === 'agile' ? encryptAgile : encryptStandard)(bytes, password, declaredSpinCount)
  return createCompoundFile({ EncryptionInfo: info, EncryptedPackage: Buffer.concat([encodeUint32s(bytes.length, 0), ...segments]) })
}

// Decrypts a password-protected DOCX, XLSX or PPTX: the Standard and Agile schemes of [MS-OFFCRYPTO].

import { fromBase64 } from '@exodus/bytes/base64.js'
import { utf16fromString } from '@exodus/bytes/utf16.js'
import { cbc, ecb } from '@noble/ciphers/aes.js'
import { equalBytes } from '@noble/ciphers/utils.js'
import { sha1 } from '@noble/hashes/legacy.js'
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js'
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js'

import { AppError } from '#src/core/errors.js'
import { createDataView } from './compound-file.js'

const HASHES = { SHA1: sha1, SHA256: sha256, SHA384: sha384, SHA512: sha512 }
const AES_BLOCK_BYTES = 16
const AES_OPTIONS = { disablePadding: true }
const STANDARD_SPIN_COUNT = 50_000
const AGILE_SEGMENT_BYTES = 4096
const AGILE_BLOCK_KEYS = { verifierInput: 'fea7d2763b4b9e79', verifierHash: 'd7aa0f6d3061344e', keyValue: '146e0be7abacd0d6' }

const encodeUint32 = value => Uint8Array.of(value, value >> 8, value >> 16, value >> 24)

function hashPassword ({ hash, salt, password, spinCount }) {
  let digest = hash(concatBytes(salt, utf16fromString(password, 'uint8-le')))
  for (let iteration = 0; iteration < spinCount; iteration++) digest = hash(concatBytes(encodeUint32(iteration), digest))
  return digest
}

function assertVerifier (digest, expectedDigest) {
  if (equalBytes(digest, expectedDigest.subarray(0, digest.length))) return
  throw new AppError('WRONG_PASSWORD', 'decryptPackage: password does not match the verifier', { userMessage: 'Incorrect password.' })
}

function decryptStandard (info, ciphertext, password) {
  const view = createDataView(info)
  const keyBytes = view.getUint32(28, true) / 8
  const verifier = info.subarray(12 + view.getUint32(8, true))
  const passwordHash = hashPassword({ hash: sha1, salt: verifier.subarray(4, 20), password, spinCount: STANDARD_SPIN_COUNT })
  const digest = sha1(concatBytes(passwordHash, encodeUint32(0)))
  const hashWithPad = pad => sha1(Uint8Array.from({ length: 64 }, (_, index) => pad ^ (digest[index] ?? 0)))
  const key = concatBytes(hashWithPad(0x36), hashWithPad(0x5c)).slice(0, keyBytes)
  const decrypt = bytes => ecb(key, AES_OPTIONS).decrypt(bytes)
  assertVerifier(sha1(decrypt(verifier.slice(20, 36))), decrypt(verifier.slice(40, 72)))
  return decrypt(ciphertext)
}

function readAttributes (xml, elementPattern) {
  const attributes = [...xml.match(elementPattern)[0].matchAll(/(\w+)="([^"]*)"/g)]
  return Object.fromEntries(attributes.map(([, name, value]) => [name, value]))
}

function decryptAgile (info, ciphertext, password) {
  const xml = new TextDecoder().decode(info.subarray(8))
  const keyData = readAttributes(xml, /<keyData\s[^>]*>/)
  const encryptedKey = readAttributes(xml, /<\w+:encryptedKey\s[^>]*spinCount[^>]*>/)
  const hash = HASHES[encryptedKey.hashAlgorithm]
  const salt = fromBase64(encryptedKey.saltValue)
  const passwordHash = hashPassword({ hash, salt, password, spinCount: Number(encryptedKey.spinCount) })

  function decryptValue (base64, blockKey) {
    const key = new Uint8Array(encryptedKey.keyBits / 8).fill(0x36)
    key.set(hash(concatBytes(passwordHash, hexToBytes(blockKey))).subarray(0, key.length))
    return cbc(key, salt, AES_OPTIONS).decrypt(fromBase64(base64))
  }

  assertVerifier(
    hash(decryptValue(encryptedKey.encryptedVerifierHashInput, AGILE_BLOCK_KEYS.verifierInput)),
    decryptValue(encryptedKey.encryptedVerifierHashValue, AGILE_BLOCK_KEYS.verifierHash)
  )
  const key = decryptValue(encryptedKey.encryptedKeyValue, AGILE_BLOCK_KEYS.keyValue).slice(0, keyData.keyBits / 8)
  const plaintext = new Uint8Array(ciphertext.length)
  for (let offset = 0; offset < ciphertext.length; offset += AGILE_SEGMENT_BYTES) {
    const iv = HASHES[keyData.hashAlgorithm](concatBytes(fromBase64(keyData.saltValue), encodeUint32(offset / AGILE_SEGMENT_BYTES)))
    const segment = ciphertext.subarray(offset, offset + AGILE_SEGMENT_BYTES)
    plaintext.set(cbc(key, iv.slice(0, AES_BLOCK_BYTES), AES_OPTIONS).decrypt(segment), offset)
  }
  return plaintext
}

// Takes the streams EncryptionInfo and EncryptedPackage, and returns the zip package.
export function decryptPackage ({ info, encryptedPackage, password }) {
  const isAgile = createDataView(info).getUint16(2, true) === 4
  const sizeBytes = createDataView(encryptedPackage).getUint32(0, true)
  const ciphertext = encryptedPackage.slice(8, 8 + Math.ceil(sizeBytes / AES_BLOCK_BYTES) * AES_BLOCK_BYTES)
  return (isAgile ? decryptAgile : decryptStandard)(info, ciphertext, password).slice(0, sizeBytes)
}

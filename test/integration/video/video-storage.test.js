import { deleteItems } from '#src/core/library/delete-items.js'
import { getFile } from '#src/core/library/get-items.js'
import { moveItems } from '#src/core/library/move-items.js'
import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { getTrackChoices, saveTrackChoice } from '#src/core/player/track-choices.js'
import { findVideoForSubtitle } from '#src/core/subtitles/find-video-for-subtitle.js'
import { linkSubtitle } from '#src/core/subtitles/link-subtitle.js'
import { listLoadableSubtitles, listSubtitles } from '#src/core/subtitles/list-subtitles.js'
import { unlockVault } from '#src/store/vault/thunks.js'
import { loadPickedSubtitle } from '#src/store/video/thunks.js'
import { createTestSource, importTestFile, listNames } from '#test/support/create-test-library.js'
import { createTestStore } from '#test/support/create-test-store.js'
import { createSrt } from '#test/support/subtitle-fixtures.js'

const SRT = createSrt([[1000, 2000, 'Hello']])

async function createFixture () {
  const { store, library, platform } = await createTestStore()
  await store.dispatch(unlockVault())
  const videoFile = await importTestFile(library, { name: 'Show S01E01.mkv' })
  const subtitleFile = await importTestFile(library, { name: 'download.de.srt', content: SRT })
  return { store, library, platform, videoFile, subtitleFile }
}

const selectFile = file => ({ fileIds: [file.id], directoryIds: [] })
const countLinks = async library => (await library.database.query('SELECT 1 FROM subtitle_links')).length

describe('subtitle links', () => {
  test('a linked file is offered with its language', async () => {
    const { library, videoFile, subtitleFile } = await createFixture()
    await linkSubtitle(library, { videoFile, subtitleFile })
    expect(await listSubtitles(library, { videoFile })).toMatchObject([{ file: subtitleFile, language: 'de', delayMs: 0 }])
  })

  test('a linked file leads back to its video', async () => {
    const { library, videoFile, subtitleFile } = await createFixture()
    await linkSubtitle(library, { videoFile, subtitleFile })
    expect(await findVideoForSubtitle(library, { subtitleFile })).toEqual(videoFile)
  })

  async function linkAndMoveToVault (movedNames) {
    const { library, ...files } = await createFixture()
    await linkSubtitle(library, files)
    await moveItems(library, { selection: { fileIds: movedNames.map(name => files[name].id), directoryIds: [] }, targetDirectoryId: VAULT_DIRECTORY_ID })
    const [videoFile, subtitleFile] = await Promise.all([files.videoFile, files.subtitleFile].map(({ id }) => getFile(library, { fileId: id })))
    return { library, videoFile, subtitleFile }
  }

  test.each(['videoFile', 'subtitleFile'])('a link is not followed in either direction when only %s is in the vault', async movedName => {
    const { library, videoFile, subtitleFile } = await linkAndMoveToVault([movedName])
    expect(await listSubtitles(library, { videoFile })).toEqual([])
    expect(await findVideoForSubtitle(library, { subtitleFile })).toBeNull()
  })

  test('a link survives moving both files to the vault', async () => {
    const { library, videoFile, subtitleFile } = await linkAndMoveToVault(['videoFile', 'subtitleFile'])
    expect(await listSubtitles(library, { videoFile })).toMatchObject([{ file: subtitleFile }])
  })

  test('deleting the subtitle file drops the link', async () => {
    const { library, videoFile, subtitleFile } = await createFixture()
    await linkSubtitle(library, { videoFile, subtitleFile })
    await deleteItems(library, { selection: selectFile(subtitleFile) })
    expect(await countLinks(library)).toBe(0)
  })

  test('a vault file cannot be linked to a video outside the vault', async () => {
    const { library, videoFile } = await createFixture()
    const subtitleFile = await importTestFile(library, { name: 'secret.srt', content: SRT, directoryId: VAULT_DIRECTORY_ID })
    await linkSubtitle(library, { videoFile, subtitleFile })
    expect(await countLinks(library)).toBe(0)
  })

  test('only files on the video\'s side of the vault boundary can be loaded', async () => {
    const { library, videoFile } = await createFixture()
    await importTestFile(library, { name: 'secret.srt', content: SRT, directoryId: VAULT_DIRECTORY_ID })
    const vaultVideo = await importTestFile(library, { name: 'Secret.mkv', directoryId: VAULT_DIRECTORY_ID })
    const listLoadableNames = async file => (await listLoadableSubtitles(library, { videoFile: file, nameFilter: '' })).map(({ name }) => name)
    expect([await listLoadableNames(videoFile), await listLoadableNames(vaultVideo)]).toEqual([['download.de.srt'], ['secret.srt']])
  })
})

test('a picked file that is not a subtitle file is not kept', async () => {
  const { store, library, platform, videoFile } = await createFixture()
  platform.documentPicker = { pickFiles: async () => [createTestSource(library, { name: 'notes.txt' })] }
  expect(await store.dispatch(loadPickedSubtitle({ videoFile }))).toBeNull()
  expect(await listNames(library, INBOX_DIRECTORY_ID)).toEqual(['download.de.srt', 'Show S01E01.mkv'])
})

describe('getTrackChoices', () => {
  const CHOICE = { key: 'embedded:1', language: 'ja' }

  async function getAudioChoice (name, previousChoices) {
    const { library, videoFile } = await createFixture()
    await saveTrackChoice(library, { videoFileId: videoFile.id, trackType: 'audio', choice: CHOICE })
    return (await getTrackChoices(library, { videoFile: name ? await importTestFile(library, { name }) : videoFile, previousChoices })).audio
  }

  test('prefers the video\'s own choice', async () => {
    expect(await getAudioChoice(null, { audio: { language: 'fr' } })).toEqual(CHOICE)
  })

  test('gives another episode the language without the key', async () => {
    expect(await getAudioChoice('show.s01e05.720p.mkv')).toEqual({ key: null, language: 'ja' })
  })

  test('gives an unrelated video nothing', async () => {
    expect(await getAudioChoice('Holiday 2026.mp4')).toBeNull()
  })
})

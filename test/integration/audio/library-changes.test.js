import { deleteItems } from '#src/core/library/delete-items.js'
import { moveItems } from '#src/core/library/move-items.js'
import { renameItem } from '#src/core/library/rename-item.js'
import { INBOX_DIRECTORY_ID, VAULT_DIRECTORY_ID } from '#src/core/library/system-directories.js'
import { leaveAudioPlayer } from '#src/store/audio/thunks.js'
import { lockVault, unlockVault } from '#src/store/vault/thunks.js'
import { createTestDirectory } from '#test/support/create-test-library.js'
import { renderAudioEngine, runAndSettle } from '#test/support/render-audio-engine.js'

let player

const select = (...titles) => ({ fileIds: titles.map(title => player.files[title].id), directoryIds: [] })
const moveFile = (title, targetDirectoryId) => runAndSettle(() => moveItems(player.library, { selection: select(title), targetDirectoryId }))
const deleteFiles = (...titles) => runAndSettle(() => deleteItems(player.library, { selection: select(...titles) }))
const readStoredTitles = async () => (await player.library.database.query('SELECT title FROM audio_tags', [])).map(row => row.title)

describe('while a file plays', () => {
  beforeEach(async () => {
    player = await renderAudioEngine()
    await player.play(player.files.B)
  })

  test('renaming it keeps the same engine playing', async () => {
    const engine = player.getEngine()
    await runAndSettle(() => renameItem(player.library, { kind: 'file', id: player.files.B.id, name: 'Renamed.wav' }))
    expect([player.getEngine() === engine, player.getPlayingTitle(), player.getAudio().file.name]).toEqual([true, 'B', 'Renamed.wav'])
  })

  test('moving it keeps the same engine playing', async () => {
    const engine = player.getEngine()
    await runAndSettle(async () => {
      const directory = await createTestDirectory(player.library, 'Music')
      await moveItems(player.library, { selection: select('B'), targetDirectoryId: directory.id })
    })
    expect([player.getEngine() === engine, player.getPlayingTitle()]).toEqual([true, 'B'])
  })

  test.each([
    ['deleting it', () => deleteFiles('B')],
    ['moving it into the vault', () => moveFile('B', VAULT_DIRECTORY_ID)]
  ])('%s stops playback and cues the next track', async (_, removeFile) => {
    await removeFile()
    expect([player.getEngine(), player.getQueueTitles()]).toEqual([null, ['A', 'C']])
    expect(player.platform.mediaSession.getNowPlaying()).toMatchObject({ title: 'C', isPlaying: false })
  })

  test('moving it into the vault erases its stored tags and cover', async () => {
    const { coverArtPath } = player.getAudio()
    await moveFile('B', VAULT_DIRECTORY_ID)
    expect([await readStoredTitles(), await player.library.fileSystem.exists(coverArtPath)]).toEqual([['C'], false])
  })

  test('deleting another file only shortens the queue', async () => {
    await deleteFiles('A')
    expect([player.getPlayingTitle(), player.getQueueTitles()]).toEqual(['B', ['B', 'C']])
  })

  test('deleting the whole queue closes the player', async () => {
    await deleteFiles('A', 'B', 'C')
    expect([player.getAudio().file, player.platform.mediaSession.getNowPlaying()]).toEqual([null, null])
  })

  test('locking the vault and leaving the player do not stop it', async () => {
    for (const action of [unlockVault(), lockVault(), leaveAudioPlayer()]) await player.dispatch(action)
    expect(player.getPlayingTitle()).toBe('B')
  })
})

describe('while a vault file plays', () => {
  beforeEach(async () => {
    player = await renderAudioEngine({ directoryId: VAULT_DIRECTORY_ID })
    await player.dispatch(unlockVault())
    await player.play(player.files.A)
  })

  test('it is not published and has no background playback', () => {
    expect([player.getPlayingTitle(), player.platform.mediaSession.getNowPlaying(), player.getEngine().props.playsInBackground]).toEqual(['A', null, false])
  })

  test('its tags and cover are stored nowhere outside the vault', async () => {
    expect([player.getAudio().tags.title, await readStoredTitles()]).toEqual(['A', []])
    expect(player.getAudio().coverArtPath).toContain('/vault/')
  })

  test('backgrounding pauses it', async () => {
    await runAndSettle(() => player.platform.appState.setState('background'))
    expect(player.getPlayingTitle()).toBeNull()
  })

  test.each([['locking the vault', lockVault], ['leaving the player', leaveAudioPlayer]])('%s stops it and clears its state', async (_, createAction) => {
    await player.dispatch(createAction())
    expect([player.getEngine(), player.getAudio()]).toMatchObject([null, { file: null, tags: null, queue: null, source: null }])
  })

  test('a queued file that left the vault is passed over', async () => {
    await moveFile('B', INBOX_DIRECTORY_ID)
    await player.sendEngineEvent('onEnd')
    expect(player.getPlayingTitle()).toBe('C')
  })
})

import { describeAudioTracks, describeSubtitleTracks } from '#src/core/player/describe-tracks.js'

const toEngineTracks = names => names.map((name, index) => ({ id: index + 1, name }))
const describeAudio = (names, tagTracks = []) => describeAudioTracks({ engineTracks: toEngineTracks(names), tagTracks })

test.each([
  ['Track 1 - [English]', 'English'],
  ['Commentary - [Japanese]', '日本語 · Commentary'],
  ['English - [English]', 'English'],
  ['English 5.1 - [English]', 'English 5.1'],
  ['Track 2 - [Greek, Modern]', 'Ελληνικά'],
  ['Track 2 - [pt-BR]', 'Português (BR)'],
  ['Original [2004]', 'Original [2004]'],
  ['SoundHandler - [und]', 'Audio'],
  ['Track 1', 'Audio']
])('labels the engine track %j as %j', (name, expectedLabel) => {
  expect(describeAudio([name])[0].label).toBe(expectedLabel)
})

test('omits the region from the short label', () => {
  expect(describeAudio(['Track 1 - [pt-BR]'])[0].shortLabel).toBe('Português')
})

test('numbers tracks that would read the same', () => {
  expect(describeAudio(['Track 1', 'Track 2']).map(track => track.label)).toEqual(['Audio', 'Audio 2'])
})

test('shows the codec and channel layout from the tags', () => {
  expect(describeAudio(['Track 1'], [{ type: 'audio', codec: 'AC3', channelCount: 6 }])[0].detail).toBe('AC3 5.1')
})

test('ignores the tags when their track count differs from the engine\'s', () => {
  expect(describeAudio(['Track 1', 'Track 2'], [{ type: 'audio', language: 'ger' }])[0].language).toBeNull()
})

test('takes the forced role from the container flag', () => {
  const [track] = describeSubtitleTracks({ subtitles: [], engineTracks: toEngineTracks(['Track 1 - [French]']), tagTracks: [{ type: 'subtitle', isForced: true }] })
  expect(track).toMatchObject({ label: 'Français · Forced', role: 'forced', detail: 'Built in' })
})

test.each([['Signs & Songs', 'forced'], ['Dialogue + Signs', null], ['Full (with signs)', null], ['Non-Forced', null]])('gives the title %j the role %s', (title, expectedRole) => {
  expect(describeSubtitleTracks({ subtitles: [], engineTracks: toEngineTracks([`${title} - [English]`]), tagTracks: [] })[0].role).toBe(expectedRole)
})

test('labels a subtitle file without a language by its name', () => {
  const subtitles = [{ file: { id: 'a', name: 'Film.srt', extension: 'srt' }, language: null, role: null, title: null }]
  expect(describeSubtitleTracks({ subtitles, engineTracks: [], tagTracks: [] })[0]).toMatchObject({ label: 'Film', detail: 'SRT file' })
})

import { findSiblingSubtitles } from '#src/core/subtitles/find-sibling-subtitles.js'
import { findVideoForSubtitle } from '#src/core/subtitles/find-video-for-subtitle.js'
import { createLibraryWithPaths } from '#test/support/create-library-with-paths.js'

describe.each([
  ['the same name', 'Film.mkv', 'Film.srt'],
  ['another case', 'FILM.MKV', 'film.SRT'],
  ['brackets and wildcards', '[Group] 100%_*.mkv', '[Group] 100%_*.ssa'],
  ['a decomposed accent', 'Caf\u00E9.mp4', 'Cafe\u0301.vtt'],
  ['dots in the name', 'The.Film.2020.1080p.mkv', 'The.Film.2020.1080p.en.forced.ass'],
  ['an underscore before the language', 'Film.avi', 'Film_eng.srt'],
  ['a Subtitles directory', 'Film.mkv', 'Subtitles/Film.en.srt'],
  ['a directory for the episode', 'Show S01E02.mkv', 'subs/Show S01E02/2_English.srt'],
  ['only a language, beside the only video', 'Film.mkv', 'Subs/English.srt']
])('a subtitle with %s', (description, videoName, subtitlePath) => {
  test('is offered for the video', async () => {
    const { library, files: [videoFile, subtitleFile] } = await createLibraryWithPaths([videoName, subtitlePath])
    expect((await findSiblingSubtitles(library, { videoFile })).map(subtitle => subtitle.file.id)).toEqual([subtitleFile.id])
  })

  test('leads back to the video', async () => {
    const { library, files: [videoFile, subtitleFile] } = await createLibraryWithPaths([videoName, subtitlePath])
    expect(await findVideoForSubtitle(library, { subtitleFile })).toEqual(videoFile)
  })
})

describe.each([
  ['a longer number', ['Show 1.mkv', 'Show 10.srt']],
  ['a sequel\'s name', ['Film.mkv', 'Film 2.srt']],
  ['another episode\'s directory', ['Show S01E02.mkv', 'Subs/Show S01E03/2_English.srt']],
  ['an unrelated directory', ['Film.mkv', 'Extras/Film.srt']],
  ['a closer matching video', ['Film.mkv', 'Film.Extras.en.srt', 'Film.Extras.mkv']],
  ['only a language, beside two videos', ['One.mkv', 'Subs/English.srt', 'Two.mkv']]
])('a subtitle with %s', (description, paths) => {
  test('is not offered for the video', async () => {
    const { library, files: [videoFile] } = await createLibraryWithPaths(paths)
    expect(await findSiblingSubtitles(library, { videoFile })).toEqual([])
  })

  test('does not lead back to the video', async () => {
    const { library, files: [videoFile, subtitleFile] } = await createLibraryWithPaths(paths)
    expect(await findVideoForSubtitle(library, { subtitleFile })).not.toEqual(videoFile)
  })
})

test('a text file with the video\'s name is not offered', async () => {
  const { library, files: [videoFile] } = await createLibraryWithPaths(['Film.mkv', 'Film.txt'])
  expect(await findSiblingSubtitles(library, { videoFile })).toEqual([])
})

test('siblings are read as ranges of the name index', async () => {
  const { library, files: [videoFile] } = await createLibraryWithPaths(['Film.mkv'])
  const querySpy = jest.spyOn(library.database, 'query')
  await findSiblingSubtitles(library, { videoFile })

  const [sql, params] = querySpy.mock.calls[0]
  const plan = await library.database.query(`EXPLAIN QUERY PLAN ${sql}`, params)
  expect(plan.map(step => step.detail)).toContain('SEARCH files USING INDEX files_by_name_key (directory_id=? AND name_key>? AND name_key<?)')
})

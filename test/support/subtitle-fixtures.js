// Small subtitle files for tests.

// One dialogue line from 1.0 s to 2.5 s. The style "Thought" is italic and at the top.
export const createAssScript = (text, styleName = 'Default') => `[Script Info]
ScriptType: v4.00+

[V4+ Styles]
Format: Name, Fontname, Fontsize, Bold, Italic, Alignment
Style: Default,Arial,20,0,0,2
Style: Thought,Arial,20,0,-1,8

[Events]
Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
Comment: 0,0:00:00.00,0:00:09.00,Default,,0,0,0,,A comment
Dialogue: 0,0:00:01.00,0:00:02.50,${styleName},,0,0,0,,${text}
`

const formatTimestamp = timeMs => new Date(timeMs).toISOString().slice(11, 23).replace('.', ',')

// `cues` is [[startMs, endMs, text]].
export const createSrt = cues => cues
  .map(([startMs, endMs, text], index) => `${index + 1}\n${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}\n${text}\n`)
  .join('\n')

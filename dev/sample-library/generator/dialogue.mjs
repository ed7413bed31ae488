// The episodes' dialogue in three languages, and its SRT and ASS forms.

const FIRST_CUE_SECONDS = 1
const CUE_INTERVAL_SECONDS = 5
const CUE_DURATION_SECONDS = 4

export const FIRST_EPISODE_LINES = [
  { eng: 'The light went out at midnight.', nor: 'Fyret sluknet ved midnatt.', jpn: '灯台の明かりは真夜中に消えた。' },
  { eng: 'Has anyone been out to look?', nor: 'Har noen vært ute og sett?', jpn: '誰か見に行ったのか？' },
  { eng: 'Not in this wind.', nor: 'Ikke i denne vinden.', jpn: 'この風では無理だ。' },
  { eng: 'The ferry is due before dawn.', nor: 'Ferja kommer før daggry.', jpn: 'フェリーは夜明け前に着く。' },
  { eng: 'Then we carry the lamp up by hand.', nor: 'Da bærer vi lykta opp selv.', jpn: 'なら、ランプを手で運ぼう。' },
  { eng: 'It is two hundred steps.', nor: 'Det er to hundre trinn.', jpn: '階段は二百段ある。' },
  { eng: 'Two hundred and six. Bring the oil.', nor: 'To hundre og seks. Ta med oljen.', jpn: '二百六段だ。油を持ってこい。' }
]

export const SECOND_EPISODE_LINES = [
  { eng: 'Is the harbour still frozen?', nor: 'Er havna fortsatt frosset?', jpn: '港はまだ凍っているのか？' },
  { eng: 'Only past the second light. The channel is clear.', nor: 'Bare forbi det andre fyret. Leia er åpen.', jpn: '二つ目の灯台の先だけだ。水路は開いている。' },
  { eng: 'We sail at a quarter past five.', nor: 'Vi seiler kvart over fem.', jpn: '五時十五分に出航する。' },
  { eng: 'Then I had better wake the others.', nor: 'Da bør jeg vekke de andre.', jpn: 'では、皆を起こさないと。' },
  { eng: 'Let them sleep. There is time.', nor: 'La dem sove. Vi har tid.', jpn: '寝かせておけ。時間はある。' },
  { eng: 'Look north. The sky is turning green.', nor: 'Se mot nord. Himmelen blir grønn.', jpn: '北を見ろ。空が緑に変わっていく。' },
  { eng: 'That is the only chart we need.', nor: 'Det er det eneste kartet vi trenger.', jpn: '海図はあれだけで十分だ。' }
]

const ASS_HEADER = `[Script Info]
ScriptType: v4.00+
PlayResX: 854
PlayResY: 480

[V4+ Styles]
Format: Name, Fontname, Fontsize, PrimaryColour, SecondaryColour, OutlineColour, BackColour, Bold, Italic, Underline, StrikeOut, ScaleX, ScaleY, Spacing, Angle, BorderStyle, Outline, Shadow, Alignment, MarginL, MarginR, MarginV, Encoding
Style: Default,sans-serif,34,&H00A0D9FF,&H00FFFFFF,&H00281317,&H00000000,0,0,0,0,100,100,0,0,1,2,0,2,20,20,28,1

[Events]
Format: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
`

function getCueSeconds (lineIndex) {
  const startSeconds = FIRST_CUE_SECONDS + lineIndex * CUE_INTERVAL_SECONDS
  return [startSeconds, startSeconds + CUE_DURATION_SECONDS].map(seconds => String(seconds).padStart(2, '0'))
}

export const formatSrt = (lines, language) => lines.map((line, lineIndex) => {
  const [start, end] = getCueSeconds(lineIndex)
  return `${lineIndex + 1}\n00:00:${start},000 --> 00:00:${end},000\n${line[language]}\n`
}).join('\n')

export const formatAss = (lines, language) => ASS_HEADER + lines.map((line, lineIndex) => {
  const [start, end] = getCueSeconds(lineIndex)
  return `Dialogue: 0,0:00:${start}.00,0:00:${end}.00,Default,,0,0,0,,${line[language]}\n`
}).join('')

// The playback speeds that the video and audio players offer.

export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2, 2.5, 3]

export function formatRate (rate) {
  return `${Number.isInteger(rate) ? rate.toFixed(1) : rate}×`
}

// The squares behind a transparent image. They are mid-light in every theme, so that black and white artwork both show.

export const checkerboard = { lightColor: '#E4E1DB', darkColor: '#CBC7BF', squareSize: 12 }

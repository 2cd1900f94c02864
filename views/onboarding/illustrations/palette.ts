// The colors of the illustrated objects, which are the same in both themes.

export const PALETTE = {
  ink: '#1C1917',
  paper: '#FFFDF9',
  paperLine: '#E5E0D8',
  apricot: '#FFDBB2',
  leather: '#A84A14',
  gem: '#DD702A',
  gold: '#F0BE62',
  goldLight: '#FBE2A6',
  wood: '#BF9060',
  woodLight: '#D9B184',
  sky: '#BFDDF8',
  sapphire: '#4A8FDB',
  green: '#4E9E73',
};

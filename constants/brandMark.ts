// The geometry of Vitrine's mark, shared by the screens and the reports.

export const BRAND_MARK = {
  viewBox: '0 0 64 64',
  strokeWidth: 4,
  domePath: 'M32 4v4M13 51V28a19 19 0 0 1 38 0v23M5 52h54M10 60h44',
  gemPath: 'M25 27h14l6 7-13 13-13-13z',
};

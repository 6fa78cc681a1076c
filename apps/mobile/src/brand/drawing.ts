export const MARK_GRID = 48;

/** A lorry whose box carries a tick, as one even-odd path on a square grid. */
export const MARK_PATH = [
  'M6 10h21a3 3 0 0 1 3 3v20H19.3a6.5 6.5 0 0 0-12.6 0H6a3 3 0 0 1-3-3V13a3 3 0 0 1 3-3z',
  'M9.6 19.6l5.2 5.2 9-9-2.2-2.2-6.8 6.8-3-3z',
  'M32 16h4.6a3 3 0 0 1 2.4 1.2l5.4 7.2a3 3 0 0 1 .6 1.8V30a3 3 0 0 1-1.8 2.7A6.5 6.5 0 0 0 32 30.3z',
  'M34.5 19v5h6.3L37 19z',
  'M13 30.2a4.4 4.4 0 1 0 0 8.8 4.4 4.4 0 0 0 0-8.8z',
  'M37 30.2a4.4 4.4 0 1 0 0 8.8 4.4 4.4 0 0 0 0-8.8z',
].join('');

type Shape = readonly [path: string, fill?: 'surface' | 'accent' | 'pendingTint' | 'successTint'];

const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const tin = (top: number) => `M22 ${top}h52v3l-3 1v7a5 5 0 0 1-5 5H30a5 5 0 0 1-5-5v-7l-3-1z`;

/** Pictures on a grid of 96, back to front. The app icon is drawn from `tiffin` too. */
export const drawings = {
  tiffin: [
    ['M25 80h-8V29l13-15h36l13 15v51h-8M17 48h8m46 0h8M17 64h8m46 0h8'],
    ['M38 11h20a3 3 0 0 1 0 6H38a3 3 0 0 1 0-6z', 'accent'],
    ['M27 38c4-4 11-6 18-6v-4h6v4c7 0 14 2 18 6z', 'accent'],
    [tin(38), 'surface'],
    [tin(54), 'pendingTint'],
    [tin(70), 'surface'],
    ['M25 42h46M25 58h46M25 74h46'],
  ],
  plate: [
    [disc(48, 48, 36), 'surface'],
    [disc(31, 39, 8), 'pendingTint'],
    [disc(48, 28, 8), 'successTint'],
    [disc(65, 39, 8), 'pendingTint'],
    ['M32 58a16 16 0 0 0 32 0z', 'pendingTint'],
    ['M42 64h.1m6 3h.1m6-3h.1'],
  ],
  pot: [
    ['M22 54h-8v8h8m52-8h8v8h-8M36 28c-5-6 5-8 0-14m12 12c-5-6 5-8 0-14m12 16c-5-6 5-8 0-14'],
    ['M22 48h52v22a12 12 0 0 1-12 12H34a12 12 0 0 1-12-12z', 'surface'],
    ['M20 48c5-7 15-10 28-10s23 3 28 10z', 'accent'],
    ['M30 57v11a6 6 0 0 0 4 6'],
  ],
  calendar: [
    ['M18 36h60v38a7 7 0 0 1-7 7H25a7 7 0 0 1-7-7z', 'surface'],
    ['M18 36v-8a7 7 0 0 1 7-7h46a7 7 0 0 1 7 7v8z', 'accent'],
    [disc(62, 66, 7), 'pendingTint'],
    ['M33 14v7m30-7v7M30 50h6m9 0h6m9 0h6M30 66h6m6 0h6'],
  ],
  search: [
    [disc(43, 43, 27), 'surface'],
    ['M29 43h28a14 13 0 0 1-28 0z', 'pendingTint'],
    ['M62 68l6-6 14 14a4 4 0 0 1-6 6z', 'accent'],
    ['M39 36c-3-3 3-4 0-8m8 8c-3-3 3-4 0-8'],
  ],
  offline: [
    ['M29 70a16 16 0 0 1-2-32 22 22 0 0 1 42 3 14.5 14.5 0 0 1-1 29z', 'surface'],
    ['M41 46l14 14m0-14L41 60'],
  ],
  done: [[disc(48, 48, 36), 'surface'], [disc(48, 48, 26), 'successTint'], ['M37 49l8 8 15-16']],
  phone: [
    ['M33 12h26a7 7 0 0 1 7 7v58a7 7 0 0 1-7 7H33a7 7 0 0 1-7-7V19a7 7 0 0 1 7-7z', 'surface'],
    [
      'M48 30h30a5 5 0 0 1 5 5v13a5 5 0 0 1-5 5H58l-9 8v-8h-1a5 5 0 0 1-5-5V35a5 5 0 0 1 5-5z',
      'pendingTint',
    ],
    ['M41 76h10M53 41.5h2m7 0h2m7 0h2'],
  ],
} satisfies Record<string, readonly Shape[]>;

export type DrawingName = keyof typeof drawings;

const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const ring = circle(12, 12, 9);
const page = 'M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2z';
const eye =
  'M2.5 12C5 7.5 8 5.5 12 5.5s7 2 9.5 6.5C19 16.5 16 18.5 12 18.5S5 16.5 2.5 12z' +
  circle(12, 12, 2.5);

/** Outlines on a grid of 24, drawn with round ends. */
export const iconPaths = {
  back: 'M20 12H4m6-6-6 6 6 6',
  ban: `${ring}M5.7 5.7l12.6 12.6`,
  bell: 'M4.5 17.5 6 15v-5a6 6 0 0 1 12 0v5l1.5 2.5zM10 21h4',
  calendar: `${page}M4 10h16M8 3v4m8-4v4`,
  'calendar-off': `${page}M4 10h16M8 3v4m8-4v4M10 13.5l4 4m0-4-4 4`,
  call: 'M5 4h3.5l2 4.5L8 10.5a12 12 0 0 0 5.5 5.5l2-2.5 4.5 2V19a1.5 1.5 0 0 1-1.5 1.5A16 16 0 0 1 3.5 5.5 1.5 1.5 0 0 1 5 4z',
  chart: 'M4 4v16h16M9 16v-4m4.5 4V7m4.5 9v-6',
  check: 'm5 12.5 4.5 4.5L19 7.5',
  'check-circle': `${ring}M8 12.5l2.8 2.8L16 9.5`,
  'chevron-down': 'm6 9 6 6 6-6',
  'chevron-left': 'm15 6-6 6 6 6',
  'chevron-right': 'm9 6 6 6-6 6',
  'chevron-up': 'm6 15 6-6 6 6',
  clock: `${ring}M12 7v5l3 2`,
  close: 'M6 6l12 12M18 6 6 18',
  copy: 'M11 9h7a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zM5 15l-1-1V6a2 2 0 0 1 2-2h8l1 1',
  download: 'M12 4v11m-4.5-4.5L12 15l4.5-4.5M5 20h14',
  edit: 'M4 20l1-4.5L16 4.5a2.5 2.5 0 0 1 3.5 3.5l-11 11zM14 6.5l3.5 3.5',
  eye,
  'eye-off': `${eye}M4 4l16 16`,
  flag: 'M5 21V4h14l-3 4.5 3 4.5H5',
  globe: `${ring}M3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18`,
  history: 'M4 12a8.5 8.5 0 1 0 2.5-6L4 8.5M4 4v4.5h4.5M12.5 8v4.5l3 1.5',
  home: 'M4 10.5 12 4l8 6.5V20h-5.5v-6h-5v6H4z',
  inbox: 'M3.5 13 6 5h12l2.5 8v6h-17zm0 0h5l1 2.5h5l1-2.5h5',
  info: `${ring}M12 11v5.5M12 7.7v.1`,
  key: `${circle(8, 16, 4)}M11 13l9-9m-3.5 3.5 3 3`,
  link: 'M9.5 14.5l5-5M11 6.5l1.5-1.5a4.5 4.5 0 0 1 6.5 6.5L17.5 13M13 17.5 11.5 19A4.5 4.5 0 0 1 5 12.5L6.5 11',
  list: 'M9 6h11M9 12h11M9 18h11M4.5 6h.1m-.1 6h.1m-.1 6h.1',
  lock: 'M6 11h12a1 1 0 0 1 1 1v7a1 1 0 0 1-1 1H6a1 1 0 0 1-1-1v-7a1 1 0 0 1 1-1zm2 0V8a4 4 0 0 1 8 0v3',
  minus: 'M5 12h14',
  moon: 'M20 14.5A8.5 8.5 0 1 1 9.5 4 7 7 0 0 0 20 14.5z',
  more: circle(12, 5, 0.8) + circle(12, 12, 0.8) + circle(12, 19, 0.8),
  offline: 'M8 18.5h9.5a4 4 0 0 0 .5-8 6 6 0 0 0-11.5-1A4.5 4.5 0 0 0 8 18.5zM4 4l16 17',
  paste: `${page}M9 3h6v4H9zM8.5 12h7m-7 4h4`,
  pause: 'M8.5 5v14m7-14v14',
  pin: `M12 21c-4.5-4-7-7.5-7-11a7 7 0 0 1 14 0c0 3.5-2.5 7-7 11z${circle(12, 10, 2.3)}`,
  play: 'M7 4.5v15L19 12z',
  plus: 'M12 5v14M5 12h14',
  'plus-circle': `${ring}M12 8v8m-4-4h8`,
  pot: 'M2.5 11h19M5 11v6a3 3 0 0 0 3 3h8a3 3 0 0 0 3-3v-6M8 7.5c-1-1.5 1-2 0-3.5m4 3.5c-1-1.5 1-2 0-3.5m4 3.5c-1-1.5 1-2 0-3.5',
  print: 'M7 9V3.5h10V9M7 17H4V9h16v8h-3M7 14h10v6.5H7z',
  qr: 'M4 4h6v6H4zm10 0h6v6h-6zM4 14h6v6H4zm10 0h2.5v3H20v3m-6 0h2m4-6v.1',
  refresh: 'M20 12a8 8 0 1 1-2.5-5.8L20 8.5M20 4v4.5h-4.5',
  search: `${circle(10.5, 10.5, 6.5)}M15.5 15.5l5 5`,
  settings: `M4 7h9m5 0h2M4 17h2m5 0h9${circle(15.5, 7, 2.5)}${circle(8.5, 17, 2.5)}`,
  share: `${circle(6, 12, 2.5)}${circle(17.5, 5.5, 2.5)}${circle(17.5, 18.5, 2.5)}M8.3 10.7l7-4m-7 6.6 7 4`,
  shield: 'M12 3l7.5 3v6c0 4-3 7.5-7.5 9-4.5-1.5-7.5-5-7.5-9V6zM9 12l2.2 2.2L15 10',
  'sign-out': 'M10 4H5v16h5m0-8h10m-4-4 4 4-4 4',
  skip: 'M6 5.5v13l9-6.5zM18.5 5.5v13',
  sort: 'M8 5v14m-3.5-3.5L8 19l3.5-3.5M16 19V5m-3.5 3.5L16 5l3.5 3.5',
  suitcase:
    'M5 8h14a1 1 0 0 1 1 1v10a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V9a1 1 0 0 1 1-1zm4 0V4.5h6V8M8 8v12m8-12v12',
  sun: `${circle(12, 12, 4)}M12 2.5v2m0 15v2M2.5 12h2m15 0h2M5.3 5.3l1.4 1.4m10.6 10.6 1.4 1.4m0-13.4-1.4 1.4M6.7 17.3l-1.4 1.4`,
  sunrise: 'M2.5 17h19M7.5 17a4.5 4.5 0 0 1 9 0M12 6v2.5M4.5 9.5l1.7 1.7m13.3-1.7-1.7 1.7M8 20.5h8',
  swap: 'M4 8h15m-3.5-3.5L19 8l-3.5 3.5M20 16H5m3.5-3.5L5 16l3.5 3.5',
  tiffin:
    'M7.5 8h9A1.5 1.5 0 0 1 18 9.5V19a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V9.5A1.5 1.5 0 0 1 7.5 8zM6 12.3h12M6 16.6h12M9 8V6a3 3 0 0 1 6 0v2',
  trash: 'M4 7h16M9.5 7V4h5v3M6 7l1 13h10l1-13M10 11v5m4-5v5',
  undo: 'M9 5 4.5 9.5 9 14M4.5 9.5h10a5 5 0 0 1 0 10H11',
  user: `${circle(12, 8, 4)}M4.5 20.5a7.5 6 0 0 1 15 0`,
  users: `${circle(9, 8, 3.5)}M2.5 20a6.5 5.5 0 0 1 13 0M16 4.7a3.5 3.5 0 0 1 0 6.6M18.5 15.2a6 5.5 0 0 1 3 4.8`,
  warning: 'M12 4l9.5 16h-19zM12 10v4.5m0 2.7v.1',
};

export type IconName = keyof typeof iconPaths;

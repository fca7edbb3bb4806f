// Printed reports use these too, so this file imports nothing from React Native.
export const colors = {
  primary: '#0b7575',
  onPrimary: '#ffffff',
  outline: '#1db3b3',
  selected: '#d9f7f7',
  page: '#ffffff',
  card: '#ffffff',
  board: '#f4f6f6',
  text: '#1c2529',
  muted: '#5d6975',
  divider: '#dde3e5',
  inputBorder: '#87939c',
  add: '#ffa500',
  shadow: 'rgba(28, 37, 41, 0.16)',
  backdrop: 'rgba(28, 37, 41, 0.45)',
  ripple: 'rgba(11, 117, 117, 0.16)',
  rippleOnFill: 'rgba(0, 0, 0, 0.24)',
};

/** `text` reads on `fill` and on white. `line` is for glows and drawings, never text. `icon` is an icon's name. */
export const tones = {
  done: {text: '#1b6e37', fill: '#e4f5e9', line: '#3d9a5c', icon: 'check-circle'},
  todo: {text: '#8a4b00', fill: '#fff1dc', line: '#f09a1a', icon: 'clock-outline'},
  warning: {text: '#8a4b00', fill: '#fff1dc', line: '#cf7600', icon: 'alert'},
  problem: {text: '#b3261e', fill: '#fdecea', line: '#c62828', icon: 'alert-circle'},
  neutral: {text: '#4c5761', fill: '#e9edee', line: '#a9b3ba', icon: 'minus-circle-outline'},
  info: {text: colors.primary, fill: colors.selected, line: colors.primary, icon: 'information-outline'},
};

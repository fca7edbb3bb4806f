const MOST_DIGITS = 9;

/** The number being typed after one more key: a digit, `point`, `sign`, `back` or `clear`. */
export function afterKey(value, key) {
  const text = String(value ?? '').trim();
  const sign = /^[-−]/.test(text) ? '-' : '';
  const size = text.replace(/^[-−+]/, '');

  switch (key) {
    case 'clear':
      return '';
    case 'back':
      return text.slice(0, -1);
    case 'sign':
      return sign ? size : `-${size}`;
    case 'point':
      return /[.,]/.test(size) ? text : `${sign}${size || '0'}.`;
    default:
      if (size.replace(/\D/g, '').length >= MOST_DIGITS) {
        return text;
      }
      return `${sign}${size === '0' ? '' : size}${key}`;
  }
}

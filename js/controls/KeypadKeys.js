const MOST_DIGITS = 9;
const NEXT_BOUND = {'': '<', '<': '>', '>': ''};

/** The number being typed after one more key: a digit, `point`, `sign`, `bound`, `back` or `clear`. */
export function afterKey(value, key) {
  const text = String(value ?? '').trim();
  const [, bound, minus, size] = /^([<>]?)(?:([-−])|\+)?([^]*)$/.exec(text);
  const sign = bound + (minus ? '-' : '');

  switch (key) {
    case 'clear':
      return '';
    case 'back':
      return text.slice(0, -1);
    case 'sign':
      return `${bound}${minus ? '' : '-'}${size}`;
    case 'bound':
      return NEXT_BOUND[bound] + text.slice(bound.length);
    case 'point':
      return /[.,]/.test(size) ? text : `${sign}${size || '0'}.`;
    default:
      if (size.replace(/\D/g, '').length >= MOST_DIGITS) {
        return text;
      }
      return `${sign}${size === '0' ? '' : size}${key}`;
  }
}

/** The chosen values as a list, whether a control holds one or several. */
export const chosenValues = (value, multiple) => (multiple ? value || [] : [value]);

export const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** A refusal that the user can act on. `key` names its sentence in js/locale; `params` fill it in. */
export class RuleError extends Error {
  constructor(key, params = {}) {
    super(key);
    this.name = 'RuleError';
    this.key = key;
    this.params = params;
  }
}

/** Refused input. `problems` maps each field's key to the `{key, params}` of its sentence. */
export class ValidationError extends RuleError {
  constructor(problems) {
    super('errors.checkFields', {count: Object.keys(problems).length});
    this.name = 'ValidationError';
    this.problems = problems;
    this.message = Object.entries(problems)
      .map(([field, {key}]) => `${field}: ${key}`)
      .join(', ');
  }
}

/** A device failure that has its own sentence, `errors.<code>`. */
export class DeviceError extends Error {
  constructor(code, cause) {
    super(cause?.message ?? code);
    this.name = 'DeviceError';
    this.code = code;
    this.key = `errors.${code}`;
  }
}

export function refuseProblems(problems) {
  if (Object.keys(problems).length > 0) {
    throw problems.record ?? new ValidationError(problems);
  }
}

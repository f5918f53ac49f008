import {ApiError, type ApiMessage} from './ApiError';

const MAX_VALUE_COUNT = 50;
const UNIT_SEPARATOR = '\u001f';

/** The parameters of one request, and what reading them has produced. */
export interface ParameterState {
  params: Record<string, string>;
  readNames: Set<string>;
  warnings: ApiMessage[];
  /** The value of each limit that was given as `max`, by module. */
  limits: Record<string, number>;
}

/** Validates the parameters of one API module as MediaWiki does. */
export class ParameterReader {
  private readonly state: ParameterState;
  private readonly module: string;
  readonly prefix: string;

  constructor(state: ParameterState, module: string, prefix = '') {
    this.state = state;
    this.module = module;
    this.prefix = prefix;
  }

  createSubmoduleReader(name: string, prefix: string): ParameterReader {
    return new ParameterReader(this.state, `query+${name}`, prefix);
  }

  createError(code: string, text: string, data?: ApiMessage['data']): ApiError {
    return new ApiError({code, text, data, module: this.module});
  }

  addWarning(code: string, text: string, data?: ApiMessage['data']): void {
    this.state.warnings.push({code, text, data, module: this.module});
  }

  readString(name: string): string | undefined {
    this.state.readNames.add(this.prefix + name);
    return this.state.params[this.prefix + name];
  }

  readRequiredString(name: string): string {
    const value = this.readString(name);
    if (!value) {
      const text = `The "${this.prefix}${name}" parameter must be set.`;
      throw this.createError('missingparam', text);
    }
    return value;
  }

  /** A flag is true if it is present, even as `0` or `false`. */
  readFlag(name: string): boolean {
    return this.readString(name) !== undefined;
  }

  readChoice(name: string, choices: readonly string[]): string | undefined {
    const value = this.readString(name);
    if (value !== undefined && !choices.includes(value)) {
      const text = `Unrecognized value for parameter "${this.prefix}${name}": ${value}.`;
      throw this.createError('badvalue', text);
    }
    return value;
  }

  readList(name: string): string[] {
    const text = this.readString(name);
    if (!text) {
      return [];
    }
    const values = text.startsWith(UNIT_SEPARATOR)
      ? text.slice(1).split(UNIT_SEPARATOR)
      : text.split('|');
    if (values.length > MAX_VALUE_COUNT) {
      throw this.createError(
        'toomanyvalues',
        `Too many values supplied for parameter "${this.prefix}${name}". The limit is ${MAX_VALUE_COUNT}.`,
        {limit: MAX_VALUE_COUNT, lowlimit: MAX_VALUE_COUNT, highlimit: 500},
      );
    }
    return Array.from(new Set(values));
  }

  /** Drops the values that are not in `choices`, with a warning. */
  readChoices(
    name: string,
    choices: readonly string[],
    defaults: string[] = [],
  ): string[] {
    const values = this.readFlag(name) ? this.readList(name) : defaults;
    const unknown = values.filter(value => !choices.includes(value));
    if (unknown.length > 0) {
      const noun = unknown.length === 1 ? 'value' : 'values';
      this.addWarning(
        'unrecognizedvalues',
        `Unrecognized ${noun} for parameter "${this.prefix}${name}": ${unknown.join(', ')}`,
      );
    }
    return values.filter(value => choices.includes(value));
  }

  parseInteger(name: string, text: string): number {
    if (!/^[+-]?\d+$/.test(text)) {
      throw this.createError(
        'badinteger',
        `Invalid value "${text}" for integer parameter "${this.prefix}${name}".`,
      );
    }
    return Number(text);
  }

  readInteger(name: string): number | undefined {
    const text = this.readString(name);
    return text === undefined ? undefined : this.parseInteger(name, text);
  }

  /** A value outside [min, max] is an error. */
  readStrictInteger(
    name: string,
    min: number,
    max: number,
  ): number | undefined {
    const value = this.readInteger(name);
    if (value !== undefined && (value < min || value > max)) {
      const text = this.describeRange(name, min, max);
      const data = {min, curmax: max, max, highmax: max};
      throw this.createError('outofrange', text, data);
    }
    return value;
  }

  /** A value outside [1, max] is clamped, with a warning. */
  readClampedInteger(name: string, max: number): number | undefined {
    const value = this.readInteger(name);
    if (value === undefined || (value >= 1 && value <= max)) {
      return value;
    }
    const data = {min: 1, curmax: max, max, highmax: max * 10};
    this.addWarning('outofrange', this.describeRange(name, 1, max), data);
    return value < 1 ? 1 : max;
  }

  readLimit(defaultLimit: number, max: number): number {
    if (this.readString('limit') === 'max') {
      this.state.limits[this.module.replace('query+', '')] = max;
      return max;
    }
    return this.readClampedInteger('limit', max) ?? defaultLimit;
  }

  private describeRange(name: string, min: number, max: number): string {
    return `The value "${this.readString(name)}" for parameter "${this.prefix}${name}" must be between ${min} and ${max.toLocaleString('en-US')}.`;
  }
}

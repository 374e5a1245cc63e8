import { inspect } from 'node:util';
import type * as z from 'zod';
import { ApiError, getErrorMessage } from './errors';

const INSPECT_OPTIONS = { depth: 0, maxArrayLength: 3, maxStringLength: 60, breakLength: Infinity };
const MAX_VALUE_LENGTH = 200;

function describeIssue({ path, message, input }: z.core.$ZodIssue, inputName: string): string {
  const parameter = path.length > 0 ? path.join('.') : inputName;
  const requirement = message.startsWith('must') ? message : `is invalid (${message})`;
  const value = inspect(input, INSPECT_OPTIONS).slice(0, MAX_VALUE_LENGTH);
  return `${parameter} ${requirement}, got ${value}`;
}

/** Parses `input`, or throws a 400 error that names the first invalid parameter and its value. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName = 'body',
): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw new ApiError('invalid_input', describeIssue(result.error.issues[0], inputName));
}

export function parseJson(bytes: Uint8Array, inputName = 'body'): unknown {
  try {
    // TextDecoder removes a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new ApiError(
      'invalid_input',
      `${inputName} must be UTF-8 JSON: ${getErrorMessage(error)}`,
    );
  }
}

import type { z } from 'zod';
import { createError } from './errors';

const SECRET_PARAMETER_PATTERN = /pin|code|token/i;
const MAX_QUOTED_VALUE_LENGTH = 80;

/** Names the parameter and, unless it is a secret, the value of the first issue. */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  const parameter = issue?.path.join('.');
  if (!parameter) {
    return `input is invalid: ${issue?.message}`;
  }
  const value = issue?.input;
  const isQuotable =
    ['string', 'number', 'boolean'].includes(typeof value) &&
    !SECRET_PARAMETER_PATTERN.test(parameter);
  const quotedValue = isQuotable
    ? ` ${JSON.stringify(value).slice(0, MAX_QUOTED_VALUE_LENGTH)}`
    : '';
  return `${parameter}${quotedValue} is invalid: ${issue?.message}`;
}

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    throw createError('invalid_input', describeIssue(result.error));
  }
  return result.data;
}

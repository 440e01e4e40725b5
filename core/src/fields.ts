import * as v from 'valibot';
import { isIsoDate } from './dates';
import { fieldErrorCodes, type FieldErrorCode, type FieldErrors } from './error-codes';
import { limits } from './limits';
import { languages } from './locales/languages';
import { cleanText, matchKey, textLength } from './text';
import { readDigits, readManageCode, readPhone, readRupees } from './typed-input';
import { inMealOrder, meals } from './vocabulary';

type TextSchema = v.GenericSchema<string>;

export const textField = ({ min = 0, max }: { min?: number; max: number }): TextSchema =>
  v.pipe(
    v.string(),
    v.transform(cleanText),
    v.check((text) => min === 0 || text !== '', 'required'),
    v.check((text) => textLength(text) >= min, 'too_short'),
    v.check((text) => textLength(text) <= max, 'too_long'),
  );

/** A value that `read` puts in its one stored form. */
const typedField = (read: (text: string) => string | null, fault: FieldErrorCode): TextSchema =>
  v.pipe(
    v.string(),
    v.check((text) => cleanText(text) !== '', 'required'),
    v.transform(read),
    v.string(fault),
  );

/** Takes null and blank text to mean that there is no value. */
export const blankable = <Input, Output>(
  schema: v.GenericSchema<Input, Output>,
): v.OptionalSchema<v.GenericSchema<string | number | null, Output | undefined>, undefined> =>
  v.optional(
    v.pipe(
      v.nullable(v.union([v.string(), v.number()])),
      v.transform((value): unknown =>
        cleanText(String(value ?? '')) === '' ? undefined : String(value),
      ),
      v.optional<v.GenericSchema<unknown, Output>>(schema as v.GenericSchema<unknown, Output>),
    ),
  );

export const idField = v.pipe(v.string(), v.nonEmpty('required'), v.regex(/^[\w-]{1,64}$/));
export const phoneField = typedField(readPhone, 'phone_invalid');
export const smsCodeField = typedField((text) => readDigits(text, 6), 'code_invalid');
export const manageCodeField = typedField(readManageCode, 'manage_code_invalid');
export const fssaiField = typedField((text) => readDigits(text, 14), 'fssai_invalid');
export const dateField = typedField(
  (text) => (isIsoDate(matchKey(text)) ? matchKey(text) : null),
  'date_invalid',
);
export const languageField = v.picklist(languages);
export const areaNameField = textField(limits.areaName);
export const noteField = textField({ max: limits.note });
export const requiredNoteField = textField({ min: 1, max: limits.note });

export const priceField = v.pipe(
  v.string(),
  v.transform(readRupees),
  v.number('price_invalid'),
  v.minValue(limits.price.min, 'price_range'),
  v.maxValue(limits.price.max, 'price_range'),
);

export const mealsField = v.pipe(
  v.array(v.picklist(meals)),
  v.nonEmpty('meals_required'),
  v.transform((chosen) => inMealOrder(chosen)),
);

/** The first fault of each field. */
export function fieldErrorsOf(issues: readonly v.BaseIssue<unknown>[]): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of issues) {
    const named = fieldErrorCodes.find((code) => code === issue.message);
    errors[v.getDotPath(issue) ?? 'body'] ??=
      named ?? (issue.input === undefined ? 'required' : 'invalid');
  }
  return errors;
}

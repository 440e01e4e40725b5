import {
  getBy,
  useField,
  useSelector,
  type DeepKeys,
  type DeepKeysOfType,
  type DeepValue,
} from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { ApiError } from '../api/api-error';
import { useTranslation } from '../i18n/i18n';
import { useStore } from '../platform/store';
import { TextField, type TextFieldProps } from '../ui/text-field';
import type { SchemaForm } from './use-schema-form';

export interface BoundField<Value> {
  value: Value;
  /** For typing: the error waits for `onBlur`, and is live from then on. */
  onChange: (value: Value) => void;
  onBlur: () => void;
  /** For a tap on a chip or a day: the error shows at once. */
  onPick: (value: Value) => void;
  error: string | undefined;
}

/** One field's value and error. Only the component that calls it renders on a keystroke. */
export function useFormField<Values, Name extends DeepKeys<Values>>(
  form: SchemaForm<Values>,
  name: Name,
): BoundField<DeepValue<Values, Name>> {
  const { t } = useTranslation();
  const field = useField({ form: form.api, name });
  const { value, meta } = field.state;
  // react-form writes `menu[3].text` where schemas and the server write `menu.3.text`.
  const path = name.replace(/\[(\d+)]/g, '.$1');
  const fault = useSelector(form.api.store, (state) =>
    meta.isBlurred || state.submissionAttempts > 0 ? form.faultsOf(state.values)[path] : undefined,
  );
  const failure = useStore(form.failure);
  const refusal =
    failure?.error instanceof ApiError && getBy(failure.values, name) === value
      ? failure.error.fields[path]
      : undefined;
  const shown = fault ?? refusal;
  return {
    value,
    onChange: field.handleChange,
    onBlur: field.handleBlur,
    onPick(picked) {
      field.handleChange(picked);
      field.handleBlur();
    },
    error: shown && t(`fieldErrors.${shown}`),
  };
}

interface FormFieldProps<Values, Name extends DeepKeys<Values>> {
  form: SchemaForm<Values>;
  name: Name;
  children: (field: BoundField<DeepValue<Values, Name>>) => ReactNode;
}

export function FormField<Values, Name extends DeepKeys<Values>>({
  form,
  name,
  children,
}: FormFieldProps<Values, Name>): ReactNode {
  return children(useFormField(form, name));
}

export interface FormTextProps<Values> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  form: SchemaForm<Values>;
  name: DeepKeysOfType<Values, string>;
}

export function FormText<Values>({ form, name, ...text }: FormTextProps<Values>): ReactNode {
  // The type of `name` admits only text fields, which TypeScript cannot follow through a generic.
  const field = useFormField(form, name) as unknown as BoundField<string>;
  return (
    <TextField
      {...text}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={field.error}
    />
  );
}

type PresetProps<Values> = Omit<FormTextProps<Values>, 'label'> & { label?: string };

export function PhoneField<Values>({ label, ...field }: PresetProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormText
      label={label ?? t('common.phone')}
      prefix="+91"
      inputMode="tel"
      autoComplete="tel-national"
      {...field}
    />
  );
}

/** One box, so that paste and the keyboard's autofill both work. */
export function SmsCodeField<Values>({ label, ...field }: PresetProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormText
      label={label ?? t('common.smsCode')}
      code
      inputMode="numeric"
      autoComplete="one-time-code"
      {...field}
    />
  );
}

export function ManageCodeField<Values>({ label, ...field }: PresetProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormText
      label={label ?? t('common.manageCode')}
      code
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...field}
    />
  );
}

import { useForm, type ReactFormExtendedApi } from '@tanstack/react-form';
import { fieldErrorsOf, type FieldErrors } from '@tiffin/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import * as v from 'valibot';
import { clearDrafts, readDraft, saveDraft } from '../api/drafts';
import type { Key } from '../api/scope';
import { createStore, type Store } from '../platform/store';

interface Options<Values, Output> {
  /** Its messages are field error codes. */
  schema: v.GenericSchema<unknown, Output>;
  defaultValues: Values;
  /** Gets the parsed values. If it rejects, the form shows why and keeps what was typed. */
  onSubmit: (output: Output) => unknown;
  /** Keeps what is typed on the device until it is sent. A draft of another `shape` is ignored. */
  draft?: { key: Key; shape: v.GenericSchema<unknown, Values>; keepAfterSubmit?: boolean };
}

/** Why the last submit failed, and the values that it sent. */
interface Failure<Values> {
  error: unknown;
  values: Values;
}

type None = undefined;

export interface SchemaForm<Values> {
  api: ReactFormExtendedApi<
    Values,
    None,
    None,
    None,
    None,
    None,
    None,
    None,
    None,
    None,
    None,
    unknown
  >;
  faultsOf: (values: Values) => FieldErrors;
  failure: Store<Failure<Values> | undefined>;
  submit: () => void;
}

/** Every field asks after every keystroke, so each set of values is checked only once. */
function faultFinder(schema: v.GenericSchema) {
  const known = new WeakMap<object, FieldErrors>();
  return (values: object) => {
    const faults = known.get(values) ?? fieldErrorsOf(v.safeParse(schema, values).issues ?? []);
    known.set(values, faults);
    return faults;
  };
}

/** A form whose errors and Submit button all follow from one schema, the one that its route uses. */
export function useSchemaForm<Values extends object, Output>({
  schema,
  defaultValues,
  onSubmit,
  draft,
}: Options<Values, Output>): SchemaForm<Values> {
  const [startValues] = useState(
    () => (draft && readDraft(draft.key, draft.shape)) ?? defaultValues,
  );
  const [failure] = useState(() => createStore<Failure<Values> | undefined>(undefined));
  const faultsOf = useMemo(() => faultFinder(schema), [schema]);

  const api: SchemaForm<Values>['api'] = useForm({
    defaultValues: startValues,
    async onSubmit({ value }) {
      const parsed = v.safeParse(schema, value);
      if (!parsed.success) return;
      failure.set(undefined);
      try {
        await onSubmit(parsed.output);
        if (draft && !draft.keepAfterSubmit) clearDrafts(draft.key);
      } catch (error) {
        failure.set({ error, values: value });
      }
    },
  });

  const keepDraft = useEffectEvent((values: Values) => {
    if (draft) saveDraft(draft.key, values);
  });
  useEffect(() => {
    let kept = api.state.values;
    const subscription = api.store.subscribe(({ values }) => {
      if (values !== kept) keepDraft(values);
      kept = values;
    });
    return () => subscription.unsubscribe();
  }, [api]);

  return useMemo(() => {
    const submit = () => {
      if (!api.state.isSubmitting) void api.handleSubmit();
    };
    return { api, faultsOf, failure, submit };
  }, [api, faultsOf, failure]);
}

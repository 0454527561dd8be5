import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { pickFields } from '../../../domain/objects';
import { CONTENT_DEFAULTS } from '../../../domain/proposal';
import { changeDraft, selectDraft } from '../../../store/slices/draftSlice';

/** Returns a form on the draft's text fields in `schema`. Every change reaches the draft, valid or not. */
export function useStepForm(schema) {
  const store = useStore();
  const [defaultValues] = useState(() =>
    pickFields(selectDraft(store.getState()), Object.keys(schema.fields)),
  );
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: yupResolver(schema),
  });
  const { subscribe, trigger } = form;

  useEffect(() => {
    function copyToDraft({ name, values }) {
      if (!name) return;
      const value = values[name]?.trim()
        ? values[name]
        : CONTENT_DEFAULTS[name];
      if (value !== selectDraft(store.getState())[name])
        store.dispatch(changeDraft({ [name]: value }));
    }
    return subscribe({ formState: { values: true }, callback: copyToDraft });
  }, [store, subscribe]);

  // A resumed draft can hold invalid text. Blank fields show no error until they are touched.
  useEffect(() => {
    const invalidFields = Object.keys(defaultValues).filter(
      name =>
        defaultValues[name] &&
        !schema.fields[name].isValidSync(defaultValues[name]),
    );
    if (invalidFields.length > 0) trigger(invalidFields);
  }, [defaultValues, schema, trigger]);

  return form;
}

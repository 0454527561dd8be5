import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { object } from 'yup';
import Button from '../../src/components/buttons/Button';
import { renderComponent } from './renderComponent';

/** Renders `fields` in a form with a Submit button, and returns the mock that receives its values. */
export function renderForm(fields, { defaultValues, fieldSchemas } = {}) {
  const onSubmit = jest.fn();

  function Form() {
    const form = useForm({
      defaultValues,
      resolver: yupResolver(object(fieldSchemas)),
    });
    return (
      <FormProvider {...form}>
        {fields}
        <Button
          label="Submit"
          onPress={form.handleSubmit(values => onSubmit(values))}
        />
      </FormProvider>
    );
  }

  renderComponent(<Form />);
  return onSubmit;
}

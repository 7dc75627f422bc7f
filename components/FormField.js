import { Controller } from 'react-hook-form';

import TextField from './TextField';

/** Binds a TextField, or the component in `as`, to the react-hook-form field `name`. */
export default function FormField({ control, name, rules, as: Field = TextField, ...fieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}

import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Input, type InputProps } from './input';

interface FormInputProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** An Input bound to a react-hook-form field, whose error message is already translated. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormInputProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

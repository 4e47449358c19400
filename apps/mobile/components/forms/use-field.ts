import { useController } from 'react-hook-form';

/** The props that tie a control to a field of the surrounding form. */
export function useField<Value>(name: string) {
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as Value,
    onChange: (value: Value) => field.onChange(value),
    error: fieldState.error?.message,
  };
}

import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { isRefusal } from '../../lib/api/failures';

/** Shows a refusal at the field that it names. False when it names none here. */
export function showAtField<Fields extends FieldValues, Values>(
  form: UseFormReturn<Fields, unknown, Values>,
  error: unknown
) {
  if (!isRefusal(error) || !error.field || !(error.field in form.getValues()))
    return false;
  form.setError(
    error.field as Path<Fields>,
    { message: error.message },
    { shouldFocus: true }
  );
  return true;
}

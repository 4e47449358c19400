import { TextField } from '@liftbar/ui';
import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';

type Props = Omit<ComponentProps<typeof TextField>, 'onChange'> & {
  name: string;
};

export function FormText({ name, ...props }: Props) {
  const { field, fieldState } = useController({ name });
  return <TextField {...props} {...field} error={fieldState.error?.message} />;
}

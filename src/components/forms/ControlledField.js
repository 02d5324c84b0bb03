import { useController } from 'react-hook-form';

/** Binds the field component `as` to `name` in a react-hook-form `control`: value, change, error and focus. */
export function ControlledField({
  as: FieldComponent,
  control,
  name,
  ...props
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldComponent
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

import { fieldMessage } from '@esign/domain';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn
} from 'react-hook-form';
import { refusalOf } from '@/api/failure';
import { useLanguage } from '@/lang';
import { TextField, type TextFieldProps } from './TextField';

/** The type of a field error whose message is already a sentence, not a schema's problem key. */
const WORDED = 'worded';

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form, which words the problems of the domain's schemas. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...input
}: FormFieldProps<Values, Parsed>) {
  const language = useLanguage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name });
  const message = error?.message ?? '';
  return (
    <TextField
      {...input}
      ref={ref}
      value={value ?? ''}
      onChangeText={text => {
        onChange(text);
        input.onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={error && (error.type === WORDED ? message : fieldMessage(message, language))}
    />
  );
}

/** Puts a 422's messages beside their fields. Returns false if any of it is left for a notice. */
export function showFieldErrors<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  error: unknown
) {
  const problems = Object.entries(refusalOf(error)?.fields ?? {});
  const ours = problems.filter(([name]) => name in form.getValues());
  for (const [name, message] of ours)
    form.setError(name as FieldPath<Values>, { type: WORDED, message });
  return ours.length > 0 && ours.length === problems.length;
}

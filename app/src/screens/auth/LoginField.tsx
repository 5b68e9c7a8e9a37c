import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components/forms/TextField';

export function LoginField<Values extends FieldValues>(
  field: Pick<TextFieldProps<Values>, 'form' | 'name'>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField
      {...field}
      label={t('field.login')}
      icon={User}
      inputMode="email"
      autoComplete="username"
    />
  );
}

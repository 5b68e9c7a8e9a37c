import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';
import type { FieldProps } from './useField';

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: FieldProps<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...field}
      icon={Lock}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          color="muted"
          label={t(shown ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

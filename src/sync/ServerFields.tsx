import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { ServerCredentials } from '../services/RemoteConnector';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import type { ServerForm } from './useServerForm';

export function ServerFields({
  form,
  onSubmit,
}: {
  form: ServerForm;
  onSubmit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const userNameInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function getFieldProps(field: keyof ServerCredentials): ComponentProps<typeof TextField> {
    return {
      label: t(`sync.server.${field}`),
      value: form.values[field],
      errorMessage: form.errorMessages[field],
      onChangeText: (value) => form.setValue(field, value),
      autoCapitalize: 'none',
      autoCorrect: false,
    };
  }

  return (
    <Card>
      <TextField
        {...getFieldProps('address')}
        placeholder={t('sync.server.addressPlaceholder')}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => userNameInput.current?.focus()}
      />
      <TextField
        {...getFieldProps('userName')}
        ref={userNameInput}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        {...getFieldProps('password')}
        ref={passwordInput}
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={t(isPasswordVisible ? 'sync.server.hidePassword' : 'sync.server.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </Card>
  );
}

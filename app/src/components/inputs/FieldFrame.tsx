import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';
import { FieldError } from './FieldError';
import type { Labelled } from './model';

interface Props extends PropsWithChildren, Labelled {
  /** The id by which the input refers to its hint or error. */
  noteId?: string;
}

export function FieldFrame({
  label,
  hint,
  error,
  optional,
  hideLabel,
  noteId,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ gap: 6 }}>
      {!hideLabel && (
        <Row wrap gap="xs">
          <Text weight="medium">{label}</Text>
          {optional && (
            <Text variant="caption" color="muted">
              {t('form.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      <FieldError id={noteId} error={error} />
      {!error && !!hint && (
        <Text id={noteId} variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

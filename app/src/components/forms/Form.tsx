import { NavigationRouteContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, use, useEffect } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Stack } from '../layout/Stack';
import { UnsavedContext } from '../modals/overlay';
import { LeaveGuard } from './LeaveGuard';

interface Props<Values extends FieldValues> extends PropsWithChildren {
  form: SchemaForm<Values>;
  submitLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  /** Lets the user leave without a question, where little would be lost. */
  freeToLeave?: boolean;
}

/** The fields, then why the last attempt failed, then the button. */
export function Form<Values extends FieldValues>({
  form,
  submitLabel,
  danger,
  disabled,
  freeToLeave,
  children,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const { dirtyFields, isSubmitting } = useFormState({ control: form.control });
  const tellSheet = use(UnsavedContext);
  const route = use(NavigationRouteContext);
  const unsaved = !freeToLeave && Object.keys(dirtyFields).length > 0;

  useEffect(() => {
    tellSheet?.(unsaved);
    return () => tellSheet?.(false);
  }, [tellSheet, unsaved]);

  return (
    <Stack gap="xl">
      {route && !tellSheet && <LeaveGuard unsaved={unsaved} isSaving={form.isBusy} />}
      {children}
      {!!form.failure && <Banner tone="danger" message={form.failure} />}
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={submitLabel ?? t('action.save')}
        loading={isSubmitting}
        disabled={disabled}
        onPress={form.submit}
      />
    </Stack>
  );
}

import { getEmployee } from '@paband/core/api/employees';
import { ENROLLMENT_SAMPLES } from '@paband/core/api/enrollments';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FaceCapture } from '../../components/capture/FaceCapture';
import { VoiceCapture } from '../../components/capture/VoiceCapture';
import { Banner } from '../../components/feedback/Banner';
import { QueryView } from '../../components/feedback/QueryView';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { Page } from '../../components/layout/Page';
import { Section } from '../../components/layout/Section';
import { useApiQuery } from '../../hooks/useApiQuery';
import { errorText } from '../../i18n/error-text';
import type { ScreenParams } from '../../navigation/model';
import { ConsentStep } from './ConsentStep';
import { EnrolledStep } from './EnrolledStep';
import { SampleCard } from './SampleCard';
import { needsTaking, useEnrollment } from './useEnrollment';

export function EnrollScreen({ id, kind: named }: ScreenParams['Enroll']): ReactElement {
  const { t } = useTranslation('verification');
  // It comes from the address, which anyone can type.
  const kind = named === 'voice' ? 'voice' : 'face';
  const employee = useApiQuery(getEmployee, { params: { id } });
  const [agreed, setAgreed] = useState(false);
  const { slots, taking, setTaking, keep, send, sending, failure, enrollment } = useEnrollment(
    id,
    kind,
  );
  const firstNeeded = slots.findIndex(needsTaking);
  const Capture = kind === 'face' ? FaceCapture : VoiceCapture;

  function begin(): void {
    setAgreed(true);
    setTaking(0);
  }

  function step({ name }: { name: string }): ReactElement {
    if (enrollment) return <EnrolledStep name={name} enrollment={enrollment} />;
    if (!agreed) return <ConsentStep name={name} kind={kind} onAgreed={begin} />;
    return (
      <Section title={t(`${kind}.review`)} hint={t('samples.keepsOld')}>
        {slots.some(({ hint }) => hint) && <Banner tone="danger" message={t('samples.refused')} />}
        {slots.map((slot, index) => (
          <SampleCard
            key={index}
            {...slot}
            kind={kind}
            number={index + 1}
            disabled={sending}
            onTake={() => setTaking(index)}
          />
        ))}
        {failure && <Banner tone="danger" message={errorText(failure)} />}
        {firstNeeded < 0 ? (
          <Button label={t('samples.save')} loading={sending} onPress={send} />
        ) : (
          <Button label={t(`${kind}.start`)} onPress={() => setTaking(firstNeeded)} />
        )}
      </Section>
    );
  }

  return (
    <>
      <LeaveGuard
        unsaved={!enrollment && slots.some(({ sample }) => sample)}
        isSaving={() => sending}
      />
      {taking === null ? (
        <Page width="narrow" title={t(`${kind}.title`)} subtitle={employee.data?.name}>
          <QueryView query={employee}>{step}</QueryView>
        </Page>
      ) : (
        <Capture
          mode="manual"
          title={t(`${kind}.step`, {
            number: taking + 1,
            total: ENROLLMENT_SAMPLES,
            pose: t(`${kind}.poses`, { returnObjects: true })[taking],
          })}
          hint={slots[taking]?.hint}
          onCapture={keep}
          onCancel={() => setTaking(null)}
        />
      )}
    </>
  );
}

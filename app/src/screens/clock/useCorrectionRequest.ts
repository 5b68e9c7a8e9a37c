import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { errorText } from '../../i18n/error-text';
import { ApiError } from '../../services/api/api-error';
import {
  submitCorrection,
  type CorrectionRequest,
} from '../../services/punching/submit-correction';

/** With no form to mark, a 422's message about its field says more than its heading. */
export function refusalText(error: unknown): string {
  const [aboutField] = error instanceof ApiError ? Object.values(error.errors) : [];
  return aboutField ?? errorText(error);
}

/** Files ready-made requests with one tap, and says how it went. */
export function useCorrectionRequest(onFiled?: () => void): {
  filing: boolean;
  file: (...requests: CorrectionRequest[]) => void;
} {
  const { t } = useTranslation('clock');
  const [filing, setFiling] = useState(false);
  const busy = useRef(false);

  async function fileAll(requests: CorrectionRequest[]): Promise<void> {
    if (busy.current) return;
    setFiling((busy.current = true));
    try {
      let outcome: 'filed' | 'queued' = 'filed';
      for (const request of requests) outcome = await submitCorrection(request);
      toast.success(t('request.done'), t(`request.${outcome}`));
      onFiled?.();
    } catch (error) {
      toast.danger(t('request.refused'), refusalText(error));
    } finally {
      setFiling((busy.current = false));
    }
  }

  return { filing, file: (...requests) => void fileAll(requests) };
}

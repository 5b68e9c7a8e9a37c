import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { TextBox } from '../inputs/TextBox';
import { type Question, useQuestion } from './ask';
import { Dialog } from './Dialog';

function QuestionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  needsReason,
  answer,
}: Question): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const reason = text.trim();
  const missing = needsReason && !reason;
  const accept = (): void => (missing ? setTried(true) : answer(reason));
  // Once something is typed, only Cancel throws it away.
  const dismiss = (): void => (reason ? undefined : answer(null));
  return (
    <Dialog open title={title} message={message} onClose={dismiss}>
      {needsReason && (
        <TextBox
          multiline
          autoFocus
          label={t('form.reason')}
          value={text}
          onChange={setText}
          maxLength={300}
          error={tried && missing ? t('form.reasonNeeded') : undefined}
        />
      )}
      <Button
        compact
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={accept}
      />
      <Button
        compact
        variant="secondary"
        label={cancelLabel ?? t('action.cancel')}
        onPress={() => answer(null)}
      />
    </Dialog>
  );
}

export function QuestionHost(): ReactElement | undefined {
  const { question } = useQuestion();
  return question && <QuestionDialog key={question.title} {...question} />;
}

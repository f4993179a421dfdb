import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { Question } from './questions';
import { Row } from './Row';
import { Text } from './Text';
import { TextField } from './TextField';

interface QuestionDialogProps {
  question: Question;
  onAnswer: (text: string | null) => void;
}

export function QuestionDialog({
  question,
  onAnswer,
}: QuestionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { label, optional, maxLength, onSubmit } = question;
  const [text, setText] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const answer = text.trim();

  function findProblem(): string | undefined {
    if (label && !optional && !answer) return t('problems.required');
    if (maxLength && answer.length > maxLength)
      return t('problems.too_long', { max: maxLength });
    return undefined;
  }

  async function submit(): Promise<void> {
    setWasTried(true);
    if (findProblem()) return;
    setIsBusy(true);
    if (!onSubmit || (await onSubmit(answer))) onAnswer(answer);
    else setIsBusy(false);
  }

  return (
    <Dialog
      visible
      title={question.title}
      onClose={() => onAnswer(null)}
      holdsInput={answer !== ''}
      footer={
        <Row wrap>
          <Button
            grow
            variant="secondary"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(null)}
          />
          <Button
            grow
            variant={question.danger ? 'destructive' : 'primary'}
            label={question.confirmLabel}
            loading={isBusy}
            onPress={() => void submit()}
          />
        </Row>
      }
    >
      {question.message ? (
        <Text variant="large" color="quiet">
          {question.message}
        </Text>
      ) : null}
      {label ? (
        <TextField
          multiline
          label={label}
          optional={optional}
          placeholder={question.placeholder}
          limit={maxLength}
          value={text}
          onChange={setText}
          error={wasTried ? findProblem() : undefined}
        />
      ) : null}
    </Dialog>
  );
}

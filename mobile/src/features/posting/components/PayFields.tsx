import { postingLimits } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/useForm';
import type { PostingValues } from '../helpers/postingValues';

const amount = { icon: 'dollar-sign', inputMode: 'decimal' } as const;

interface PayFieldsProps {
  form: Pick<Form<PostingValues>, 'field' | 'values'>;
  filled: number;
}

export function PayFields({
  form: { field, values },
  filled,
}: PayFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isSalaried = values.type === 'full_time';

  return (
    <>
      {isSalaried && (
        <Row equal>
          <TextField
            {...field('salaryMin')}
            {...amount}
            label={t('posting.fields.salaryMin')}
            hint={t('posting.fields.perYear')}
          />
          <TextField
            {...field('salaryMax')}
            {...amount}
            label={t('posting.fields.salaryMax')}
            hint={t('posting.fields.perYear')}
          />
        </Row>
      )}
      <Row equal>
        {!isSalaried && (
          <TextField
            {...field('hourlyRate')}
            {...amount}
            label={t('posting.fields.hourlyRate')}
          />
        )}
        <Stepper
          {...field('headcount')}
          label={t('posting.fields.headcount')}
          min={Math.max(1, filled)}
          max={postingLimits.headcount}
        />
      </Row>
    </>
  );
}

import { postingLimits } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Link } from '@/components/ui/Link';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/useForm';
import type { PostingValues } from '../helpers/postingValues';

export function RequirementsField({
  field,
}: Pick<Form<PostingValues>, 'field'>): ReactNode {
  const { t } = useTranslation();
  const { value: lines, onChange } = field('requirements');

  return (
    <Field label={t('posting.fields.requirements')} optional>
      <Stack gap="sm">
        {lines.map((line, index) => (
          <Row key={index} gap="none" align="flex-start">
            <TextField
              {...field(`requirements.${index}`)}
              label={t('posting.fields.requirement', { number: index + 1 })}
              placeholder={t('posting.fields.requirementExample')}
              autoFocus={line === ''}
              hideLabel
              grow
            />
            <IconButton
              icon="x"
              size="small"
              label={t('posting.fields.removeRequirement', {
                number: index + 1,
              })}
              onPress={() =>
                onChange(lines.filter((_, other) => other !== index))
              }
            />
          </Row>
        ))}
        {lines.length < postingLimits.requirements && (
          <Link
            icon="plus"
            label={t('posting.fields.addRequirement')}
            onPress={() => onChange([...lines, ''])}
          />
        )}
      </Stack>
    </Field>
  );
}

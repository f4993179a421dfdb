import type { PostingDetail } from '@mendshift/contract/schedule';
import type { Posting } from '@mendshift/contract/shifts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/questions';
import { Screen } from '@/components/ui/Screen';
import { useEditShiftMutation } from '@/features/applications/api';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useGo } from '@/hooks/useGo';
import { showSuccess } from '@/services/feedback';
import { usePostShiftMutation } from '../api';
import {
  editFrom,
  movesHours,
  postingForm,
  type PostingValues,
} from '../helpers/postingValues';
import { usePreviews } from '../usePreviews';
import { PostingFields } from './PostingFields';

interface PostingEditorProps {
  title: string;
  initial: PostingValues;
  /** Without it, a new posting is published. */
  edited: PostingDetail | undefined;
  today: string;
  timeZone: string;
}

export function PostingEditor({
  title,
  initial,
  edited,
  today,
  timeZone,
}: PostingEditorProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const confirm = useConfirm();
  const [postShift] = usePostShiftMutation();
  const [editShift] = useEditShiftMutation();
  const [opened] = useState(initial);
  const form = useForm({
    schema: postingForm,
    defaultValues: opened,
    onSubmit: save,
  });
  const previews = usePreviews(form.values, edited?.shift.id);
  useDiscardGuard(form.isUnsaved);
  const booked = edited?.shift.filled ?? 0;

  async function save(posting: Posting): Promise<void> {
    if (edited) {
      await editShift({
        params: { id: edited.shift.id },
        body: editFrom(opened, posting),
      }).unwrap();
      showSuccess(t('posting.saved'));
      go.back();
    } else {
      const { id } = await postShift({ body: posting }).unwrap();
      showSuccess(t('posting.published'));
      go.replace('Posting', { shiftId: id });
    }
  }

  async function submit(): Promise<void> {
    const question = {
      title: t('posting.edit.newTimeTitle'),
      message: t('posting.edit.newTimeMessage', { count: booked }),
      confirmLabel: t('posting.edit.newTimeConfirm'),
    };
    if (
      booked === 0 ||
      !movesHours(opened, form.values) ||
      (await confirm(question))
    )
      form.submit();
  }

  return (
    <Screen
      title={title}
      onBack={go.back}
      width="form"
      plain
      footer={
        <Button
          label={t(edited ? 'posting.save' : 'posting.publish')}
          loading={form.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      {edited && booked + edited.applicantCount > 0 && (
        <Banner
          title={edited.hasStarted ? t('posting.edit.started') : undefined}
          message={t('posting.edit.told')}
        />
      )}
      <PostingFields
        form={form}
        previews={previews}
        today={today}
        timeZone={timeZone}
        edited={edited}
      />
    </Screen>
  );
}

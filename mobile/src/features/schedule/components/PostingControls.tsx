import type { PostingDetail } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { useGo } from '@/hooks/useGo';
import { usePostingActions } from '../usePostingActions';

/** Edit, and a menu of the rest. */
export function PostingControls({
  posting,
}: {
  posting: PostingDetail;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const actions = usePostingActions(posting);
  const { shift, can } = posting;
  const items: (MenuItem | false)[] = [
    {
      icon: 'copy',
      label: t('schedule.posting.duplicate'),
      onPress: () => go.to('PostShift', { copy: shift.id }),
    },
    can.makeUrgent && {
      icon: 'zap',
      label: t('schedule.posting.makeUrgent.action'),
      onPress: () => void actions.askToMakeUrgent(),
    },
    can.cancel && {
      icon: 'x-circle',
      label: t('schedule.posting.cancel.action'),
      danger: true,
      onPress: () => void actions.cancel(),
    },
  ];

  return (
    <>
      {can.edit && (
        <IconButton
          icon="edit-2"
          label={t('schedule.posting.edit')}
          onPress={() => go.to('PostShift', { edit: shift.id })}
        />
      )}
      <Menu
        items={items.filter((item) => item !== false)}
        anchor={(open) => (
          <IconButton
            icon="more-vertical"
            label={t('kit.more')}
            loading={actions.isBusy}
            onPress={open}
          />
        )}
      />
    </>
  );
}

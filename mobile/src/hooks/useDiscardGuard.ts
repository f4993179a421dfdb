import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConfirm } from '@/components/ui/questions';

/** Asks before Back, a tab or a reload throws away what was entered on this screen. */
export function useDiscardGuard(isUnsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isUnsaved, ({ data }) => {
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    }).then((discards) => discards && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isUnsaved) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isUnsaved]);
}

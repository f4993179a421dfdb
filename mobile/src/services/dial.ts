import { Linking } from 'react-native';
import { i18n } from '@/locales';
import { showError } from './feedback';

export function dial(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    showError(i18n.t('common.cannotCall')),
  );
}

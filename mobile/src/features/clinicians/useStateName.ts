import { stateName } from '@mendshift/contract/places';
import { useTranslation } from 'react-i18next';
import { toLanguage } from '@/locales';

export function useStateName(): (state: string) => string {
  const { i18n } = useTranslation();
  return (state) => stateName(state, toLanguage(i18n.language));
}

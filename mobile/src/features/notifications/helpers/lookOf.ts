import Feather from '@expo/vector-icons/Feather';
import type { Notification } from '@mendshift/contract/notifications';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

/** A newer server may name an icon that this build doesn't have. */
export function lookOf({ icon, tone }: Pick<Notification, 'icon' | 'tone'>): {
  icon: IconName;
  tone: Tone;
} {
  return {
    icon: isIconName(icon) ? icon : 'bell',
    tone: tone === 'accent' ? 'violet' : tone,
  };
}

function isIconName(name: string): name is IconName {
  return name in Feather.glyphMap;
}

import { AccessibilityInfo } from 'react-native';
import { Notice, type NoticeContent } from '@/components/shell/Notice';
import { toast } from './toast';

/** A notice replaces any with the same `id`, so ten failed requests show one toast. */
export function showNotice(content: NoticeContent, id = content.title): void {
  const needsReading = content.tone !== 'success' || content.body !== undefined;
  toast.custom(<Notice {...content} onClose={() => toast.dismiss(id)} />, {
    id,
    duration: needsReading ? 7000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(content.title);
}

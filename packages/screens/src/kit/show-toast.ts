import { compact } from 'es-toolkit';
import { toast } from 'sonner-native';
import { announceText } from './announce';

type Variant = 'info' | 'success' | 'warning' | 'error';

interface Options {
  id?: string;
  description?: string;
  onPress?: () => void;
}

/** sonner-native marks a toast only as a live region, so this also announces it to VoiceOver. */
export function showToast(variant: Variant, title: string, options: Options = {}): void {
  toast[variant](title, options);
  announceText(compact([title, options.description]).join('. '));
}

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { Choice } from '@/lib/answers/answerContent';

export const CHOICE_APPEARANCES: Record<Choice, { tone: Tone; icon: IconName }> = {
  yes: { tone: 'success', icon: 'check-bold' },
  no: { tone: 'error', icon: 'close-thick' },
  na: { tone: 'inverse', icon: 'minus-thick' },
};

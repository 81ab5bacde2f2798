import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHOICE_LABELS } from '@/components/answerLabels';
import { Button } from '@/components/ui/Button';
import { MaxTextScaleContext } from '@/components/ui/MaxTextScaleContext';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/theme';
import { type Choice, CHOICES } from '@/lib/answers/answerContent';

import { CHOICE_APPEARANCES } from './choiceAppearances';

interface ChoiceButtonsProps {
  label: string;
  /** The committed value. */
  value: string | null;
  onPress: (choice: Choice) => void;
}

export function ChoiceButtons({ label, value, onPress }: ChoiceButtonsProps): ReactElement {
  // With larger text, the selected button's icon would wrap its label and change the row's height.
  return (
    <MaxTextScaleContext value={MAX_FIXED_TEXT_SCALE}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {CHOICES.map((choice) => (
          <Button
            key={choice}
            role="radio"
            aria-checked={choice === value}
            label={CHOICE_LABELS[choice]}
            variant="secondary"
            style={styles.button}
            onPress={() => onPress(choice)}
            {...(choice === value && CHOICE_APPEARANCES[choice])}
          />
        ))}
      </View>
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, gap: SPACING.xs, paddingHorizontal: 0 },
});

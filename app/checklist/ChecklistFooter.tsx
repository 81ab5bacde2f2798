import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SPACING } from '@/constants/theme';

interface ChecklistFooterProps {
  /** The number of unanswered required questions. */
  remainingCount: number;
  onNext: () => void;
  onSubmit: () => void;
}

export function ChecklistFooter({
  remainingCount,
  onNext,
  onSubmit,
}: ChecklistFooterProps): ReactElement {
  if (remainingCount === 0) {
    return (
      <ScreenFooter>
        <Button label="Submit" icon="draw-pen" style={styles.fill} onPress={onSubmit} />
      </ScreenFooter>
    );
  }

  return (
    <ScreenFooter>
      <Button label="Submit" variant="secondary" onPress={onSubmit} />
      <Button
        label={`Next · ${remainingCount} left`}
        icon="arrow-down"
        style={styles.next}
        onPress={onNext}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The narrow spacing keeps a three-digit count on one line at a width of 320.
  next: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';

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
        style={styles.fill}
        onPress={onNext}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncStatusChip } from '@/components/SyncStatusChip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { SPACING } from '@/constants/theme';
import type { Checklist } from '@/lib/checklists/getChecklist';
import { getProgressFraction } from '@/lib/checklists/progress';

/** A longer tag leaves no room beside it for the equipment's name. */
const MAX_INLINE_TAG_LENGTH = 12;
/** A longer tag does not fit on two lines. On one line it keeps its start and its end. */
const MAX_WRAPPED_TAG_LENGTH = 36;

interface ChecklistHeaderProps {
  checklist: Checklist;
  onBack: () => void;
}

export function ChecklistHeader({ checklist, onBack }: ChecklistHeaderProps): ReactElement {
  const { equipmentTag, equipmentName, location, title, answeredCount, requiredCount } = checklist;
  const isSmallScreen = useIsSmallScreen();
  const progress = getProgressFraction(checklist);
  const isTagLong = equipmentTag.length > MAX_INLINE_TAG_LENGTH;
  const canTagWrap = !isSmallScreen && equipmentTag.length <= MAX_WRAPPED_TAG_LENGTH;
  const details = [equipmentName, location].filter(Boolean);

  return (
    <ScreenHeader
      onBack={onBack}
      trailing={<SyncStatusChip size="compact" />}
      title={
        <>
          <Tag tag={equipmentTag} numberOfLines={canTagWrap ? 2 : 1} />
          {!isTagLong && (
            <View style={styles.fill}>
              {details.map((detail, index) => (
                <Text key={index} variant="secondary" numberOfLines={1}>
                  {detail}
                </Text>
              ))}
            </View>
          )}
        </>
      }
    >
      <View style={styles.lines}>
        {isTagLong && (
          <Text variant="secondary" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        )}
        <Text role="heading" variant={isSmallScreen ? 'subheading' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.progress}>
          <ProgressBar
            label="Required questions answered"
            progress={progress}
            color={progress === 1 ? 'success' : 'primary'}
            style={styles.fill}
          />
          <Text testID="checklist-progress" variant="mono">
            {answeredCount}/{requiredCount}
          </Text>
        </View>
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lines: { gap: SPACING.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

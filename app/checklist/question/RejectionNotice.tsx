import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuestionContent } from '@/app/checklist/listItems';
import { OpenSyncButton } from '@/components/OpenSyncButton';
import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/theme';

import { ServerRevisionLine } from './ServerRevisionLine';

export function listRejectReasons({ answer, photos }: QuestionContent): string[] {
  const photoReasons = photos.map(({ rejectReason }) => rejectReason && `Photo: ${rejectReason}`);
  return uniq(compact([answer?.rejectReason, ...photoReasons]));
}

/** Shows why the server rejected a question's value, note or photo, and what the server holds. */
export function RejectionNotice(content: QuestionContent): ReactElement | null {
  const { question, answer } = content;
  const { colors } = useAppTheme();
  const reasons = listRejectReasons(content);

  if (reasons.length === 0) return null;

  return (
    <View
      style={[styles.notice, { backgroundColor: colors.errorContainer, borderColor: colors.error }]}
    >
      {reasons.map((reason) => (
        <Text key={reason} variant="secondaryStrong" color="error">
          {reason}
        </Text>
      ))}
      {answer && <ServerRevisionLine question={question} field="value" answer={answer} />}
      {answer && <ServerRevisionLine question={question} field="note" answer={answer} />}
      <OpenSyncButton />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.control,
  },
});

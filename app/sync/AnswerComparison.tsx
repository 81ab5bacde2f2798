import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAnswerContent } from '@/components/answerLabels';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { RADII, SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useUserName } from '@/hooks/useUserName';
import type { AnswerField, Revision } from '@/lib/answers/computeAnswer';
import type { Question } from '@/lib/checklists/sections';
import { formatShortTime } from '@/lib/formatting';

/** Longer text is stacked, because a half-width column holds only a few words per line. */
const MAX_SIDE_BY_SIDE_LENGTH = 60;

interface AnswerComparisonProps {
  question: Question;
  field: AnswerField;
  localLabel: string;
  localDetail: string;
  localContent: string | null;
  serverRevision: Revision | null;
}

export function AnswerComparison({
  question,
  field,
  localLabel,
  localDetail,
  localContent,
  serverRevision,
}: AnswerComparisonProps): ReactElement {
  const currentDate = useCurrentDate();
  const { colors } = useAppTheme();
  const { user } = useSession();
  const authorName = useUserName(serverRevision?.authorId ?? null);
  const isByTeammate = serverRevision !== null && serverRevision.authorId !== user.id;
  const isChoice = field === 'value' && question.type === 'yes_no_na';
  const sides = [
    {
      label: localLabel,
      detail: localDetail,
      content: localContent,
      fill: colors.primaryContainer,
    },
    {
      label: isByTeammate ? authorName : 'On the server',
      detail: serverRevision
        ? formatShortTime(serverRevision.capturedAt, currentDate)
        : 'at last sync',
      content: serverRevision?.content ?? null,
      fill: colors.background,
    },
  ];
  const isSideBySide = sides.every(
    ({ content }) => (content ?? '').length <= MAX_SIDE_BY_SIDE_LENGTH,
  );

  return (
    <>
      {field === 'note' && (
        <IconText icon="note-edit-outline" variant="secondaryStrong">
          Note
        </IconText>
      )}
      <View style={[styles.sides, isSideBySide && styles.row]}>
        {sides.map(({ label, detail, content, fill }) => (
          <View
            key={fill}
            style={[styles.side, isSideBySide && styles.column, { backgroundColor: fill }]}
          >
            <View>
              <Text variant="secondary">{label}</Text>
              <Text variant="secondary">{detail}</Text>
            </View>
            <Text
              selectable
              variant={isChoice && content !== null ? 'heading' : 'bodyStrong'}
              color={content === null ? 'textSecondary' : 'text'}
            >
              {formatAnswerContent(question, field, content)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'space-between' },
  side: {
    gap: SPACING.xs / 2,
    padding: SPACING.sm,
    borderRadius: RADII.control,
  },
});

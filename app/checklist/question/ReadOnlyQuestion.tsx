import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuestionContent } from '@/app/checklist/listItems';
import { CHOICE_LABELS, EMPTY_LABELS } from '@/components/answerLabels';
import { Attribution } from '@/components/Attribution';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { QuestionTitle } from '@/components/QuestionTitle';
import { Badge } from '@/components/ui/Badge';
import { IconText } from '@/components/ui/IconText';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { BORDER_WIDTHS, SPACING } from '@/constants/theme';
import { isChoice } from '@/lib/answers/answerContent';
import { getRevision } from '@/lib/answers/computeAnswer';

import { CHOICE_APPEARANCES } from './choiceAppearances';
import { ReferenceButton } from './ReferenceButton';
import { RejectionNotice } from './RejectionNotice';
import { ReplacedAnswerLine } from './ReplacedAnswerLine';

interface ReadOnlyQuestionProps extends QuestionContent {
  isHighlighted: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const ReadOnlyQuestion = memo(function ReadOnlyQuestion({
  question,
  answer,
  photos,
  isHighlighted,
  isFirst,
  isLast,
}: ReadOnlyQuestionProps): ReactElement {
  const { colors } = useAppTheme();
  const isSmallScreen = useIsSmallScreen();
  const value = answer?.value ?? null;
  const valueRevision = answer?.value ? getRevision(answer, 'value') : null;
  const noteRevision = answer?.note ? getRevision(answer, 'note') : null;

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <View
        testID={`question-${question.number}`}
        style={[styles.container, isHighlighted && { backgroundColor: colors.primaryContainer }]}
      >
        <View style={styles.titleRow}>
          <QuestionTitle
            number={question.number}
            text={question.text}
            style={isSmallScreen ? styles.fullWidthTitle : styles.title}
          />
          {question.type === 'yes_no_na' && isChoice(value) && (
            <Badge label={CHOICE_LABELS[value]} size="large" {...CHOICE_APPEARANCES[value]} />
          )}
        </View>
        {question.type === 'text' && value !== null && <Text selectable>{value}</Text>}
        {noteRevision && (
          <IconText selectable icon="note-text-outline" color="text">
            {noteRevision.content}
          </IconText>
        )}
        <PhotoStrip photos={photos} isEditable={false} />
        <View style={styles.footerRow}>
          <View style={styles.attributions}>
            {valueRevision ? (
              <Attribution revision={valueRevision} />
            ) : (
              <Text variant="secondary">
                {!question.required && 'Optional · '}
                {EMPTY_LABELS.value}
              </Text>
            )}
            {noteRevision && <Attribution prefix="Note: " revision={noteRevision} />}
          </View>
          <ReferenceButton question={question} />
        </View>
        <ReplacedAnswerLine question={question} answer={answer} />
        <RejectionNotice question={question} answer={answer} photos={photos} />
      </View>
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.lg - BORDER_WIDTHS.outline },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  // Moves the answer below the question, which would otherwise hold one or two words per line.
  fullWidthTitle: { width: '100%' },
  footerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  attributions: { flexShrink: 1 },
});

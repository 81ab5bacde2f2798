import { memo, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useChecklistEditor } from '@/app/checklist/ChecklistEditor';
import type { QuestionContent } from '@/app/checklist/listItems';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { QuestionTitle } from '@/components/QuestionTitle';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { getHardShadow, SPACING } from '@/constants/theme';
import type { Choice } from '@/lib/answers/answerContent';

import { AnswerStatus } from './AnswerStatus';
import { ChoiceButtons } from './ChoiceButtons';
import { DraftField } from './DraftField';
import { QuestionActions } from './QuestionActions';
import { SaveStatusLine } from './SaveStatusLine';
import { useNoteExpander } from './useNoteExpander';

interface QuestionCardProps extends QuestionContent {
  isHighlighted: boolean;
}

export const QuestionCard = memo(function QuestionCard({
  question,
  answer,
  photos,
  isHighlighted,
}: QuestionCardProps): ReactElement {
  const { colors } = useAppTheme();
  const editor = useChecklistEditor();
  const { isNoteOpen, toggleNote, noteFieldProps } = useNoteExpander(question.id, answer);
  // The value that a failed tap left in place. The error is shown until the value changes.
  const [valueAtFailure, setValueAtFailure] = useState<string | null>();
  const value = answer?.value ?? null;
  const isChoiceQuestion = question.type === 'yes_no_na';

  useEffect(() => {
    if (isHighlighted) AccessibilityInfo.announceForAccessibility(question.text);
  }, [isHighlighted, question.text]);

  async function handleChoicePress(choice: Choice): Promise<void> {
    const saveChoice = choice === value ? editor.clearChoice : editor.selectChoice;
    const isSaved = await saveChoice(question, choice);
    setValueAtFailure(isSaved ? undefined : value);
  }

  return (
    <Card
      testID={`question-${question.number}`}
      tone={isHighlighted ? 'info' : 'surface'}
      style={[
        styles.card,
        isHighlighted && {
          borderColor: colors.primary,
          boxShadow: getHardShadow(colors.cardShadow),
        },
      ]}
    >
      {!question.required && (
        <View style={styles.badgeRow}>
          <Badge label="Optional" tone="muted" />
        </View>
      )}
      <QuestionTitle number={question.number} text={question.text} />
      {isChoiceQuestion ? (
        <ChoiceButtons label={question.text} value={value} onPress={handleChoicePress} />
      ) : (
        <DraftField
          questionId={question.id}
          field="value"
          answer={answer}
          label={question.text}
          isLabelHidden
          placeholder="Type your answer"
          style={styles.textAnswer}
        />
      )}
      {isNoteOpen && (
        <View style={styles.note}>
          <DraftField
            questionId={question.id}
            field="note"
            answer={answer}
            label="Note"
            aria-label={`Note on ${question.number}`}
            placeholder="What did you find?"
            {...noteFieldProps}
          />
          <SaveStatusLine questionId={question.id} field="note" answer={answer} />
        </View>
      )}
      <PhotoStrip photos={photos} isEditable />
      <QuestionActions
        question={question}
        photoCount={photos.length}
        isNoteOpen={isNoteOpen}
        isEvidenceSuggested={isChoiceQuestion && value === 'no'}
        onNotePress={toggleNote}
      />
      <AnswerStatus
        question={question}
        answer={answer}
        photos={photos}
        hasSaveFailed={valueAtFailure === value}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md, gap: SPACING.sm + SPACING.xs / 2 },
  badgeRow: { flexDirection: 'row' },
  textAnswer: { minHeight: 84 },
  note: { gap: SPACING.sm, paddingTop: SPACING.xs },
});

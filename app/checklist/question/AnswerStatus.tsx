import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuestionContent } from '@/app/checklist/listItems';
import { RetainedHeightView } from '@/app/checklist/RetainedHeightView';
import { IconText } from '@/components/ui/IconText';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { RADII, SPACING } from '@/constants/theme';

import { listRejectReasons, RejectionNotice } from './RejectionNotice';
import { ReplacedAnswerLine } from './ReplacedAnswerLine';
import { SaveStatusLine } from './SaveStatusLine';

interface AnswerStatusProps extends QuestionContent {
  hasSaveFailed: boolean;
}

/** The end of a question card. It keeps its height when a new answer removes one of its notices. */
export function AnswerStatus({ hasSaveFailed, ...content }: AnswerStatusProps): ReactElement {
  const { question, answer } = content;
  const { colors } = useAppTheme();
  const isRejected = listRejectReasons(content).length > 0;
  const [wasRejected, setWasRejected] = useState(isRejected);
  if (isRejected && !wasRejected) setWasRejected(true);

  const resolvedPlaceholder = (
    <View style={[styles.placeholder, { backgroundColor: colors.background }]}>
      <IconText icon="check-circle-outline" variant="secondaryStrong">
        Resolved
      </IconText>
    </View>
  );

  return (
    <RetainedHeightView placeholder={wasRejected && !isRejected && resolvedPlaceholder}>
      <View style={styles.container}>
        <SaveStatusLine
          questionId={question.id}
          field="value"
          answer={answer}
          hasSaveFailed={hasSaveFailed}
        />
        <ReplacedAnswerLine question={question} answer={answer} />
        <RejectionNotice {...content} />
      </View>
    </RetainedHeightView>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  placeholder: {
    flexGrow: 1,
    marginTop: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});

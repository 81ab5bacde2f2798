import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangedAnswerList } from '@/components/submit/ChangedAnswerList';
import { ChecklistLockBanner } from '@/components/submit/ChecklistLockBanner';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import type { Checklist } from '@/lib/checklists/getChecklist';
import type { SubmitRejection } from '@/lib/checklists/getSubmitRejection';

import { RetainedHeightView } from './RetainedHeightView';

interface ChecklistBannersProps {
  checklist: Checklist;
  submitRejection: SubmitRejection | null;
  onQuestionPress: (questionId: string) => void;
}

export function ChecklistBanners({
  checklist,
  submitRejection,
  onQuestionPress,
}: ChecklistBannersProps): ReactElement | null {
  const { user } = useSession();

  if (checklist.lock !== null) {
    return (
      <View style={styles.container}>
        <ChecklistLockBanner checklist={checklist} />
      </View>
    );
  }
  if (!submitRejection) return null;

  const teammateChanges = submitRejection.changedAnswers.filter(
    ({ currentRevision }) => currentRevision && currentRevision.authorId !== user.id,
  );
  return (
    <RetainedHeightView style={styles.container}>
      <Banner
        tone="errorContainer"
        icon="alert-octagon-outline"
        title="Sign-off not accepted"
        message={submitRejection.reason}
      >
        <ChangedAnswerList changes={teammateChanges} onQuestionPress={onQuestionPress} />
        <Text variant="secondaryStrong">Your answers are kept. Check them, then submit again.</Text>
      </Banner>
    </RetainedHeightView>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.lg },
});

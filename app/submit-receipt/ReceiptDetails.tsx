import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CHOICE_LABELS } from '@/components/answerLabels';
import { ChecklistLabel } from '@/components/ChecklistLabel';
import { ChecklistLockBanner } from '@/components/submit/ChecklistLockBanner';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconText } from '@/components/ui/IconText';
import { Logo } from '@/components/ui/Logo';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { CHOICES } from '@/lib/answers/answerContent';
import type { SubmitReceipt } from '@/lib/checklists/getSubmitReceipt';
import { formatShortTime } from '@/lib/formatting';

/** In a shorter window the logo is smaller, so that the banner needs no scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 700;
const SMALL_LOGO_HEIGHT = 56;

interface ReceiptDetailsProps {
  receipt: SubmitReceipt;
}

export function ReceiptDetails({ receipt }: ReceiptDetailsProps): ReactElement {
  const currentDate = useCurrentDate();
  const { checklist, review, nextChecklist } = receipt;
  const { user } = useSession();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const isRecorded = checklist.status === 'submitted_recorded';
  const choiceSummary = CHOICES.filter((choice) => review.choiceCounts[choice] > 0)
    .map((choice) => `${review.choiceCounts[choice]} ${CHOICE_LABELS[choice]}`)
    .join(' · ');

  return (
    // The receipt holds no control, so a hardware keyboard can only scroll it if it takes the focus.
    <ScreenScrollView role="region" tabIndex={0} padding={SPACING.xl}>
      <Logo height={isTallWindow ? undefined : SMALL_LOGO_HEIGHT} />
      <Text role="heading" variant="display">
        Signed off
      </Text>
      <ChecklistLabel tag={checklist.equipmentTag} title={checklist.title} />
      <ChecklistLockBanner
        checklist={checklist}
        submittedMessage={isRecorded ? 'Your project team has it.' : 'It is saved on this phone.'}
      />
      <RowGroup>
        <DetailRow label="Signed by" value={user.displayName} />
        {checklist.submittedAtLocal !== null && (
          <DetailRow
            label="Time"
            value={formatShortTime(checklist.submittedAtLocal, currentDate)}
          />
        )}
        {choiceSummary !== '' && <DetailRow label="Answers" value={choiceSummary} />}
        {review.photoCount > 0 && <DetailRow label="Photos" value={String(review.photoCount)} />}
      </RowGroup>
      {nextChecklist ? (
        <View style={styles.next}>
          <SectionLabel label="Up next" />
          <ChecklistLabel tag={nextChecklist.equipmentTag} title={nextChecklist.title} />
          {nextChecklist.location !== '' && (
            <IconText icon="map-marker-outline">{nextChecklist.location}</IconText>
          )}
        </View>
      ) : (
        <IconText icon="check-all">No open checklists are left in this list.</IconText>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  next: { gap: SPACING.sm, paddingTop: SPACING.sm },
});

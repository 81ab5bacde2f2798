import type { ReactElement } from 'react';

import { ChangedAnswerList } from '@/components/submit/ChangedAnswerList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { ChangedAnswer } from '@/lib/checklists/submittedAnswers';

const TITLE = 'Answers changed just now';

interface ChangedAnswersBannerProps {
  changes: ChangedAnswer[];
  onQuestionPress: (questionId: string) => void;
  onAcknowledge: () => void;
}

export function ChangedAnswersBanner({
  changes,
  onQuestionPress,
  onAcknowledge,
}: ChangedAnswersBannerProps): ReactElement {
  useAnnouncement(TITLE);

  return (
    <Banner
      tone="warning"
      icon="account-edit-outline"
      title={TITLE}
      message="Check what is new before you sign off."
    >
      <ChangedAnswerList changes={changes} onQuestionPress={onQuestionPress} />
      <Button
        label="I have checked"
        variant="secondary"
        size="medium"
        icon="check-bold"
        onPress={onAcknowledge}
      />
    </Banner>
  );
}

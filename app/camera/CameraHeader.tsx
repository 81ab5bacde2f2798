import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuestionTitle } from '@/components/QuestionTitle';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { MAX_PHOTOS_PER_QUESTION } from '@/constants/limits';
import type { Question } from '@/lib/checklists/sections';

interface CameraHeaderProps {
  equipmentTag: string | undefined;
  question: Question | undefined;
  /** The number of photos that the question already has. */
  photoCount: number;
  onClose: () => void;
}

export function CameraHeader({
  equipmentTag,
  question,
  photoCount,
  onClose,
}: CameraHeaderProps): ReactElement {
  const photoNumber = Math.min(photoCount + 1, MAX_PHOTOS_PER_QUESTION);

  return (
    <ScreenHeader
      onClose={onClose}
      title={
        <>
          {equipmentTag !== undefined && <Tag tag={equipmentTag} numberOfLines={1} />}
          <Text role="heading" variant="secondary" style={styles.counter}>
            {`Photo ${photoNumber} of ${MAX_PHOTOS_PER_QUESTION}`}
          </Text>
        </>
      }
    >
      {question && (
        <QuestionTitle number={question.number} text={question.text} numberOfLines={3} />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0 },
});

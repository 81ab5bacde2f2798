import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useChecklistEditor } from '@/app/checklist/ChecklistEditor';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { MAX_PHOTOS_PER_QUESTION } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import type { Question } from '@/lib/checklists/sections';

import { ReferenceButton } from './ReferenceButton';

interface QuestionActionsProps {
  question: Question;
  photoCount: number;
  isNoteOpen: boolean;
  /** Highlights Note and Photo without changing their size. */
  isEvidenceSuggested: boolean;
  onNotePress: () => void;
}

export function QuestionActions({
  question,
  photoCount,
  isNoteOpen,
  isEvidenceSuggested,
  onNotePress,
}: QuestionActionsProps): ReactElement {
  const navigation = useNavigation();
  const { checklistId } = useChecklistEditor();
  const { showToast } = useToast();
  const tone = isEvidenceSuggested ? 'info' : undefined;
  const isAtPhotoLimit = photoCount >= MAX_PHOTOS_PER_QUESTION;

  function openCamera(): void {
    Keyboard.dismiss();
    navigation.navigate('Camera', { checklistId, questionId: question.id });
  }

  function showPhotoLimit(): void {
    showToast({
      message: `A question holds ${MAX_PHOTOS_PER_QUESTION} photos. Delete one to add another.`,
    });
  }

  return (
    <View style={styles.row}>
      <Button
        label="Note"
        aria-expanded={isNoteOpen}
        variant="quiet"
        size="medium"
        tone={tone}
        icon={isEvidenceSuggested ? 'note-plus' : 'note-edit-outline'}
        style={styles.button}
        onPress={onNotePress}
      />
      <Button
        label={isAtPhotoLimit ? `${photoCount} of ${MAX_PHOTOS_PER_QUESTION} photos` : 'Photo'}
        variant="quiet"
        size="medium"
        tone={isAtPhotoLimit ? 'muted' : tone}
        icon={isEvidenceSuggested && !isAtPhotoLimit ? 'camera-plus' : 'camera-outline'}
        style={styles.button}
        onPress={isAtPhotoLimit ? showPhotoLimit : openCamera}
      />
      <ReferenceButton question={question} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

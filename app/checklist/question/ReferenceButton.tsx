import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';

import { useChecklistEditor } from '@/app/checklist/ChecklistEditor';
import { Button } from '@/components/ui/Button';
import type { Question } from '@/lib/checklists/sections';

interface ReferenceButtonProps {
  question: Question;
  style?: StyleProp<ViewStyle>;
}

export function ReferenceButton({ question, style }: ReferenceButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const { checklistId } = useChecklistEditor();

  function openViewer(): void {
    Keyboard.dismiss();
    navigation.navigate('ReferenceViewer', { checklistId, questionId: question.id });
  }

  if (question.referenceImageIds.length === 0) return null;

  return (
    <Button
      label="Reference"
      variant="quiet"
      size="medium"
      icon="image-search-outline"
      style={style}
      onPress={openViewer}
    />
  );
}

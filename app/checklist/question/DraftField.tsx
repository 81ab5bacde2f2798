import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChecklistEditor } from '@/app/checklist/ChecklistEditor';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { MAX_LENGTHS } from '@/lib/answers/answerContent';
import { type Answer, getRevision } from '@/lib/answers/computeAnswer';
import type { DraftKey } from '@/lib/answers/DraftStore';

import { CharacterCounter } from './CharacterCounter';
import { useDraftStatus } from './useDraftStatus';

interface DraftFieldProps extends DraftKey, Omit<ComponentProps<typeof TextField>, 'onFocus'> {
  answer: Answer | undefined;
  onFocus?: () => void;
}

/** A text answer or a note, which saves itself while the user types. */
export function DraftField({
  questionId,
  field,
  answer,
  onFocus,
  ...fieldProps
}: DraftFieldProps): ReactElement {
  const { draftStore } = useChecklistEditor();
  const draftKey = { questionId, field };
  const draftStatus = useDraftStatus(draftKey);
  const revision = answer && getRevision(answer, field);
  const savedText = revision?.content ?? '';
  const [text, setText] = useState(() => draftStore.getDraft(draftKey)?.content ?? savedText);
  const [displayedRevisionId, setDisplayedRevisionId] = useState(revision?.id);
  const [isFocused, setIsFocused] = useState(false);

  // A new revision replaces the text only while the field is neither focused nor unsaved.
  if (revision?.id !== displayedRevisionId && !isFocused && draftStatus === 'none') {
    setDisplayedRevisionId(revision?.id);
    setText(savedText);
  }

  useEffect(() => {
    return () => void draftStore.flushDrafts();
  }, [draftStore]);

  function handleChangeText(newText: string): void {
    setText(newText);
    // The typed text supersedes this revision, which must not replace it after the blur.
    setDisplayedRevisionId(revision?.id);
    draftStore.setContent(draftKey, newText);
  }

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    void draftStore.flushDrafts();
  }

  return (
    <View style={styles.container}>
      <TextField
        multiline
        scrollEnabled={false}
        value={text}
        maxLength={MAX_LENGTHS[field]}
        error={draftStatus === 'failed' ? 'This text is not saved yet.' : undefined}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...fieldProps}
      />
      <CharacterCounter length={text.length} maxLength={MAX_LENGTHS[field]} />
      {draftStatus === 'failed' && (
        <Button
          label="Try again"
          variant="secondary"
          size="medium"
          icon="refresh"
          onPress={draftStore.flushDrafts}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});

import { type RefObject, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';

import type { Answer } from '@/lib/answers/computeAnswer';

import { useDraftStatus } from './useDraftStatus';

interface NoteExpander {
  isNoteOpen: boolean;
  /** Opens or closes an empty note. A note with text is never hidden: it receives the focus. */
  toggleNote: () => void;
  noteFieldProps: {
    ref: RefObject<TextInputInstance | null>;
    autoFocus: boolean;
    onFocus: () => void;
  };
}

export function useNoteExpander(questionId: string, answer: Answer | undefined): NoteExpander {
  const inputRef = useRef<TextInputInstance>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const draftStatus = useDraftStatus({ questionId, field: 'note' });
  const hasText = Boolean(answer?.note) || draftStatus !== 'none';

  function toggleNote(): void {
    if (hasText) inputRef.current?.focus();
    else setIsExpanded(!isExpanded);
  }

  return {
    isNoteOpen: isExpanded || hasText,
    toggleNote,
    // Expanding on focus keeps the field open when the user deletes all of its text.
    noteFieldProps: { ref: inputRef, autoFocus: isExpanded, onFocus: () => setIsExpanded(true) },
  };
}

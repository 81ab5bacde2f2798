import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { useSession } from '@/contexts/SessionContext';
import { findNextQuestion } from '@/lib/checklists/findNextQuestion';
import { listQuestions } from '@/lib/checklists/sections';
import type { SessionEvents } from '@/lib/session/UserContext';

import type { ChecklistContent } from './listItems';

interface QuestionJump {
  jumpToQuestion: (questionId: string) => void;
  jumpToNextQuestion: () => void;
}

/** A jump sets the route's `questionId`, which is cleared when the user edits that question. */
export function useQuestionJump(
  { route, navigation }: RootStackScreenProps<'Checklist'>,
  { checklist, answers }: ChecklistContent,
): QuestionJump {
  const { events } = useSession();
  const lastEditedQuestionIdRef = useRef<string>(undefined);
  const targetQuestionId = route.params.questionId;

  const handleAnswersSaved = useEffectEvent((event: SessionEvents['answersSaved']) => {
    if (event.checklistId !== checklist.id) return;
    const questionIds = event.answers.map((answer) => answer.questionId);
    lastEditedQuestionIdRef.current = questionIds.at(-1);
    if (targetQuestionId !== undefined && questionIds.includes(targetQuestionId)) {
      navigation.setParams({ questionId: undefined });
    }
  });

  useEffect(() => {
    const listener = (event: SessionEvents['answersSaved']): void => handleAnswersSaved(event);
    events.on('answersSaved', listener);
    return () => events.off('answersSaved', listener);
  }, [events]);

  function jumpToQuestion(questionId: string): void {
    Keyboard.dismiss();
    navigation.setParams({ questionId });
  }

  function jumpToNextQuestion(): void {
    const currentQuestionId = targetQuestionId ?? lastEditedQuestionIdRef.current;
    const questions = listQuestions(checklist.sections);
    const nextQuestion = findNextQuestion(questions, answers, currentQuestionId);
    if (nextQuestion) jumpToQuestion(nextQuestion.id);
  }

  return { jumpToQuestion, jumpToNextQuestion };
}

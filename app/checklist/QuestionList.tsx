import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { SPACING } from '@/constants/theme';

import { buildListItems, type ChecklistContent, findScrollIndex, type ListItem } from './listItems';
import { QuestionCard } from './question/QuestionCard';
import { ReadOnlyQuestion } from './question/ReadOnlyQuestion';
import { SectionFooter } from './SectionFooter';
import { SectionHeader } from './SectionHeader';

/** About three cards. Cards mount instead of being recycled, so they are prepared early. */
const DRAW_DISTANCE = 750;
/** A jump across more items than this is not animated. */
const MAX_ANIMATED_ITEM_COUNT = 4;
/** The space between the caret and the keyboard. It fits the rest of an empty text field. */
const KEYBOARD_OFFSET = 80;

interface QuestionListProps {
  content: ChecklistContent;
  /** Each new object scrolls to its question, also if the id is unchanged. */
  jumpTarget: { questionId?: string };
  header: ReactElement;
}

export function QuestionList({ content, jumpTarget, header }: QuestionListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();
  const bottomInset = useBottomInset();
  const items = buildListItems(content);
  const isEditable = content.checklist.lock === null;

  const scrollToQuestion = useEffectEvent(async (questionId: string | undefined) => {
    const index = findScrollIndex(items, questionId);
    if (index < 0 || !listRef.current) return;
    const isNear =
      Math.abs(index - listRef.current.getFirstVisibleIndex()) <= MAX_ANIMATED_ITEM_COUNT;
    await listRef.current.scrollToIndex({ index, animated: isNear && !isMotionReduced });
    // A distant item's offset is an estimate until the first scroll has measured its neighbours.
    if (!isNear) await listRef.current?.scrollToIndex({ index, animated: false });
  });

  useEffect(() => {
    if (isLoaded) void scrollToQuestion(jumpTarget.questionId);
  }, [isLoaded, jumpTarget]);

  // The keys make a reused cell mount a new item, so no text field moves to another question.
  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    const { key, section } = item;
    if (item.type === 'section_header') {
      return (
        <SectionHeader
          section={section}
          answeredCount={item.answeredCount}
          requiredCount={item.requiredCount}
          isEditable={isEditable}
        />
      );
    }
    if (item.type === 'section_footer') {
      return (
        <SectionFooter
          key={key}
          section={section}
          hasUnansweredChoices={item.hasUnansweredChoices}
        />
      );
    }

    const { question } = item.content;
    const isHighlighted = question.id === jumpTarget.questionId;
    if (isEditable)
      return <QuestionCard key={key} isHighlighted={isHighlighted} {...item.content} />;
    return (
      <ReadOnlyQuestion
        key={key}
        isHighlighted={isHighlighted}
        isFirst={question === section.questions[0]}
        isLast={question === section.questions.at(-1)}
        {...item.content}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="question-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={0}
      ListHeaderComponent={header}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: SPACING.lg + (isEditable ? 0 : bottomInset),
      }}
      onLoad={() => setIsLoaded(true)}
    />
  );
}

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} />;
}

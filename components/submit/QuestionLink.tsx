import type { ReactElement, ReactNode } from 'react';

import { QuestionTitle } from '@/components/QuestionTitle';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { Question } from '@/lib/checklists/sections';

interface QuestionLinkProps {
  question: Question;
  onPress: (questionId: string) => void;
  /** Details, shown below the question. */
  children?: ReactNode;
}

export function QuestionLink({ question, onPress, children }: QuestionLinkProps): ReactElement {
  return (
    <Row
      trailing={<Icon name="arrow-right" color="primary" />}
      onPress={() => onPress(question.id)}
    >
      <QuestionTitle number={question.number} text={question.text} />
      {children}
    </Row>
  );
}

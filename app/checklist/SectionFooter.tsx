import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { SPACING, TOUCH_TARGETS } from '@/constants/theme';
import type { Section } from '@/lib/checklists/sections';

import { useChecklistEditor } from './ChecklistEditor';
import { getChoiceQuestionIds } from './listItems';
import { RetainedHeightView } from './RetainedHeightView';

interface SectionFooterProps {
  section: Section;
  hasUnansweredChoices: boolean;
}

export const SectionFooter = memo(function SectionFooter({
  section,
  hasUnansweredChoices,
}: SectionFooterProps): ReactElement {
  const editor = useChecklistEditor();

  return (
    <RetainedHeightView
      style={styles.footer}
      placeholder={
        !hasUnansweredChoices && (
          <IconText icon="check-all" style={styles.status}>
            Section {section.number} checks answered
          </IconText>
        )
      }
    >
      {hasUnansweredChoices && (
        <Button
          label="Mark the rest N/A"
          aria-label={`Mark the rest N/A in ${section.title}`}
          variant="quiet"
          size="medium"
          icon="playlist-minus"
          onPress={() => editor.markNotApplicable(getChoiceQuestionIds(section))}
        />
      )}
    </RetainedHeightView>
  );
});

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.md },
  status: { alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_TARGETS.medium },
});

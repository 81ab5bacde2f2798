import { screen, waitFor } from '@testing-library/react-native';

import { LIGHT_THEME } from '@/constants/theme';
import { pressButton } from '@/tests/support/app/actions';
import { renderChecklist, selectChoice } from '@/tests/support/app/checklistActions';
import { renderApp } from '@/tests/support/app/renderApp';
import {
  COMPLETE_ANSWERS,
  createServerWithAnswers,
  createServerWithQuestions,
} from '@/tests/support/fakeServer/presets';

const HIGHLIGHT_STYLE = { borderColor: LIGHT_THEME.colors.primary };

describe('jumping', () => {
  test("the route's question is mounted and highlighted among 150", async () => {
    await renderChecklist({
      server: createServerWithQuestions(150),
      params: { questionId: 'q140' },
    });

    expect(await screen.findByTestId('question-1.140')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('Next highlights the first unanswered required question', async () => {
    await renderChecklist({ server: createServerWithAnswers({ doors: 'yes' }) });

    await pressButton('Next · 3 left');

    expect(screen.getByTestId('question-1.2')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('a second Next skips the highlighted question', async () => {
    await renderChecklist();

    await pressButton('Next · 4 left');
    await pressButton('Next · 4 left');

    expect(screen.getByTestId('question-1.2')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('Next continues after the question that was answered last', async () => {
    await renderChecklist();
    await selectChoice('1.2', 'Yes');

    await pressButton('Next · 3 left');

    expect(screen.getByTestId('question-2.1')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('Next wraps around past an optional question', async () => {
    await renderChecklist({ params: { questionId: 'amps' } });

    await pressButton('Next · 4 left');

    expect(screen.getByTestId('question-1.1')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('an answer removes the highlight from its question', async () => {
    await renderChecklist({ params: { questionId: 'doors' } });

    await selectChoice('1.1', 'Yes');

    await waitFor(() =>
      expect(screen.getByTestId('question-1.1')).not.toHaveStyle(HIGHLIGHT_STYLE),
    );
  });

  test('Submit replaces Next as the primary button of a complete checklist', async () => {
    await renderChecklist({ server: createServerWithAnswers(COMPLETE_ANSWERS) });

    expect(screen.queryByRole('button', { name: /^Next/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Submit' })).toHaveStyle({
      backgroundColor: LIGHT_THEME.colors.primary,
    });
  });
});

describe('on 150 questions', () => {
  /** Each render of a card gives its host view new `children`, so their identity reveals it. */
  function getChildrenByCardId() {
    const cards = screen.getAllByTestId(/^question-\d/);
    return Object.fromEntries(cards.map(({ props }) => [props.testID, props.children]));
  }

  test('only the cards near the viewport are mounted', async () => {
    await renderChecklist({ server: createServerWithQuestions(150) });

    expect(screen.getAllByTestId(/^question-\d/).length).toBeLessThan(40);
  });

  test('one tap and its sync render one card and the progress', async () => {
    await renderChecklist({ server: createServerWithQuestions(150) });
    await screen.findByTestId('question-1.15');
    const childrenBefore = getChildrenByCardId();

    await selectChoice('1.2', 'Yes');
    await screen.findByText(/· Synced/);

    const childrenAfter = getChildrenByCardId();
    const renderedIds = Object.keys(childrenBefore).filter(
      (id) => childrenAfter[id] !== childrenBefore[id],
    );
    expect(renderedIds).toEqual(['question-1.2']);
    expect(screen.getByTestId('checklist-progress')).toHaveTextContent('1/150');
  });

  test('one tap reloads neither the checklist nor the lists beneath it', async () => {
    const app = await renderApp({ server: createServerWithQuestions(150), isOnline: false });
    const listQueries = [];
    app.device.beforeStatement = (sql) => {
      if (/JOIN (equipment|sections)|FROM projects|SELECT questionId, syncState/.test(sql))
        listQueries.push(sql);
    };
    await pressButton(/Harbor Clinic/);
    await pressButton(/AHU-1/);
    await screen.findByTestId('question-1.2');
    expect(listQueries.splice(0)).not.toEqual([]);

    await selectChoice('1.2', 'Yes');
    await screen.findByRole('button', { name: '1 changes waiting' });

    expect(listQueries).toEqual([]);
  });
});

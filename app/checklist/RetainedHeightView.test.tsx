import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RetainedHeightView } from './RetainedHeightView';

test.each([
  ['keeps its height when the content shrinks', { width: 300, height: 20 }, 80],
  ['follows the content when the width changes', { width: 600, height: 20 }, 20],
])('%s', async (_, nextLayout, expectedHeight) => {
  await render(
    <RetainedHeightView>
      <Text>Content</Text>
    </RetainedHeightView>,
  );

  for (const layout of [{ width: 300, height: 80 }, nextLayout]) {
    await fireEvent(screen.getByText('Content').parent, 'layout', { nativeEvent: { layout } });
  }

  expect(screen.root).toHaveStyle({ minHeight: expectedHeight });
});

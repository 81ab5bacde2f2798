import { type ReactElement, useState } from 'react';
import { View, type ViewProps } from 'react-native';

/** Keeps its greatest height, so that content which an answer removes moves nothing below it. */
export function RetainedHeightView({ style, ...viewProps }: ViewProps): ReactElement {
  const [minHeight, setMinHeight] = useState(0);

  return (
    <View
      style={[style, { minHeight }]}
      // Rounded down, because a height that layout rounds up would grow on every pass.
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
      {...viewProps}
    />
  );
}

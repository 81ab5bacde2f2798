import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';

interface RetainedHeightViewProps {
  /** Drawn after `children`, in the space that they no longer fill. */
  placeholder?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps the greatest height that its children have had at the current width, so that content which
 * an answer removes moves nothing below it.
 */
export function RetainedHeightView({
  placeholder,
  style,
  children,
}: RetainedHeightViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setSize((previous) =>
      previous.width === width && previous.height >= height ? previous : { width, height },
    );
  }

  return (
    <View style={[style, { minHeight: size.height }]}>
      <View onLayout={handleLayout}>{children}</View>
      {placeholder}
    </View>
  );
}

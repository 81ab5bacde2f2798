import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** The preset's RefreshControl mock renders no props, and exposes its last mounted instance. */
export async function pullToRefresh(listTestId: string) {
  await screen.findByTestId(listTestId);
  await act(() => RefreshControl.latestRef.props.onRefresh());
}

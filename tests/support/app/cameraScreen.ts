import { screen } from '@testing-library/react-native';

import { pressButton } from './actions';
import { DOORS_QUESTION } from './deviceData';
import { renderApp } from './renderApp';

export async function renderCamera(options?) {
  const app = await renderApp(options);
  await app.navigate('Camera', DOORS_QUESTION);
  return app;
}

export async function takePhoto() {
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');
}

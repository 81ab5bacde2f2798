import '@expo/metro-runtime';
import './preview/preview.css';

import { MIN_PANEL_WINDOW_WIDTH } from './preview/panel/PreviewPage';
import { showPreviewPage } from './preview/panel/showPreviewPage';
import { previewControls } from './preview/previewControls';
import { startApp } from './preview/startApp';

window.previewControls = previewControls;

// The page for wide windows loads this entry a second time, in an iframe of a phone's size.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  showPreviewPage();
} else {
  void startApp();
}

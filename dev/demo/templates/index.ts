export * from './airHandlers';
export type { DemoQuestion, DemoTemplate } from './builders';
export * from './chillers';
export * from './computerRoomUnits';
export * from './panels';
export * from './pumps';
export * from './vavBoxes';

export * from './logins';
export * from './projects';
export { seedDemoData } from './seedDemoData';
export * from './templates';

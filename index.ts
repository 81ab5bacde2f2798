import { defineBackgroundTask } from '@/adapters/backgroundTask';
import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { registerApp } from '@/app/registerApp';

const sessionManager = registerApp(createDeviceAdapters());

// The system can start the app without mounting any view, so the task is defined at module scope.
defineBackgroundTask(() => sessionManager.runBackgroundSync());

import { expireAccessToken } from '@/tests/support/stack/tokens';

import {
  advanceTimers,
  expireTokens,
  failUploads,
  restartApp,
  runSync,
  signInIfExpired,
} from './deviceActions';
import {
  removeAccess,
  removeChecklist,
  reopenAfterSubmit,
  restoreAccess,
  restoreChecklists,
} from './projectActions';
import { runUserStep } from './runUserStep';
import { selectItem, type Step } from '../steps';
import type { SimulatedDevice } from '../system/SimulatedDevice';
import type { SimulatedSystem } from '../system/SimulatedSystem';

/** A step that is not possible in the current state does nothing. */
export async function runStep(
  system: SimulatedSystem,
  device: SimulatedDevice,
  step: Step,
): Promise<void> {
  const { stack, project } = system;
  const { host, network } = device;
  switch (step.kind) {
    case 'sync':
      return runSync(device);
    case 'sync_with_fault':
      return runSync(device, step.fault, step.pathPrefix);
    case 'fail_uploads':
      return failUploads(device);
    case 'forward_request':
      return network.forwardRequest(step.requestIndex);
    case 'complete_request':
      return network.completeRequest(step.requestIndex, step.fault);
    case 'replay_request':
      return network.replayRequest(step.requestIndex);

    case 'receive_live_update':
      return device.runAction(host.emitLiveUpdate);
    case 'advance_timers':
      return advanceTimers(system, device, step.durationMs);
    case 'disconnect':
      return device.runAction(() => host.setOnline(false));
    case 'reconnect':
      return device.runAction(() => host.setOnline(true));
    case 'restart':
      return restartApp(system, device, step.statementCount);
    case 'set_clock':
      device.clockOffsetMs = step.offsetMs;
      return;
    case 'expire_access_token':
      return expireAccessToken(stack, device.session);
    case 'expire_session':
      return expireTokens(system, device);
    case 'sign_in':
      return signInIfExpired(system, device);

    case 'remove_access':
      return removeAccess(system, device.user);
    case 'restore_access':
      return restoreAccess(system, device.user);
    case 'delete_checklist':
      return removeChecklist(system, selectItem(project.checklistIds, step.checklistIndex)!);
    case 'restore_checklists':
      return restoreChecklists(system);
    case 'reopen_checklist':
      return reopenAfterSubmit(system, selectItem(project.checklistIds, step.checklistIndex)!);

    default:
      return device.runAction(() => runUserStep(system, device, step));
  }
}

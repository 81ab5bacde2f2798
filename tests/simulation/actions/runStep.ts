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
import type { SimulatedDevice } from '../world/SimulatedDevice';
import type { World } from '../world/World';

/** A step that is not possible in the current state does nothing. */
export async function runStep(world: World, device: SimulatedDevice, step: Step): Promise<void> {
  const { stack, project } = world;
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
      return advanceTimers(world, device, step.durationMs);
    case 'disconnect':
      return device.runAction(() => host.setOnline(false));
    case 'reconnect':
      return device.runAction(() => host.setOnline(true));
    case 'restart':
      return restartApp(world, device, step.statementCount);
    case 'set_clock':
      device.clockOffsetMs = step.offsetMs;
      return;
    case 'expire_access_token':
      return expireAccessToken(stack, device.session);
    case 'expire_session':
      return expireTokens(world, device);
    case 'sign_in':
      return signInIfExpired(world, device);

    case 'remove_access':
      return removeAccess(world, device.user);
    case 'restore_access':
      return restoreAccess(world, device.user);
    case 'delete_checklist':
      return removeChecklist(world, selectItem(project.checklistIds, step.checklistIndex)!);
    case 'restore_checklists':
      return restoreChecklists(world);
    case 'reopen_checklist':
      return reopenAfterSubmit(world, selectItem(project.checklistIds, step.checklistIndex)!);

    default:
      return device.runAction(() => runUserStep(world, device, step));
  }
}

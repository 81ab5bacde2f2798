import { json, Router } from 'express';
import { z } from 'zod';

import type { SignInCode } from '../mailCatcher';
import type { FaultRule } from './faults';
import type { RuleHandle, RuleSet } from './ruleSet';

const faultModeSchema = z.object({ faultMode: z.enum(['none', 'delay', 'drop', 'reject']) });

type FaultMode = z.infer<typeof faultModeSchema>['faultMode'];

const RULE_BY_FAULT_MODE: Record<FaultMode, FaultRule | null> = {
  none: null,
  delay: { fault: { kind: 'delay', durationMs: 3000 } },
  drop: { fault: { kind: 'drop_request' } },
  reject: { fault: { kind: 'reject_item' }, maxCount: 1 },
};

export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export interface PanelOptions {
  logins: TestLogin[];
  getLatestCode: () => SignInCode | null;
}

export interface PanelState {
  faultMode: FaultMode;
  latestCode: SignInCode | null;
  logins: TestLogin[];
}

/** Creates the routes that the preview's panel calls. */
export function createPanelRouter(rules: RuleSet, { logins, getLatestCode }: PanelOptions): Router {
  let selection: { faultMode: FaultMode; rule: RuleHandle } | null = null;

  function getState(): PanelState {
    const faultMode = selection?.rule.isActive() ? selection.faultMode : 'none';
    return { faultMode, latestCode: getLatestCode(), logins };
  }

  function setFaultMode(faultMode: FaultMode): void {
    selection?.rule.remove();
    const rule = RULE_BY_FAULT_MODE[faultMode];
    selection = rule && { faultMode, rule: rules.addRule(rule) };
  }

  const router = Router();
  router.get('/state', (_request, response) => {
    response.json(getState());
  });
  router.put('/fault-mode', json(), (request, response) => {
    const { data, error } = faultModeSchema.safeParse(request.body);
    if (error) {
      response.status(400).json({ code: 'invalid_request', reason: z.prettifyError(error) });
      return;
    }
    setFaultMode(data.faultMode);
    response.json(getState());
  });
  return router;
}

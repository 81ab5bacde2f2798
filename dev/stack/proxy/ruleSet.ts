import type { Exchange } from './exchange';
import type { Fault, FaultRule } from './faults';
import { findItemIndex } from './rejections';
import { isUpload } from './requestLog';

export interface RuleHandle {
  /** Returns how many requests the fault was applied to. */
  getAppliedCount(): number;
  isActive(): boolean;
  remove(): void;
}

interface RuleState {
  rule: FaultRule;
  matchCount: number;
  appliedCount: number;
}

function matchesRoute(rule: FaultRule, method: string, path: string): boolean {
  return (rule.method ?? method) === method && path.startsWith(rule.pathPrefix ?? '/');
}

function canApplyFault(fault: Fault, exchange: Exchange): boolean {
  if (fault.kind === 'reject_item') return findItemIndex(exchange.items, fault) !== -1;
  if (fault.kind === 'reject_upload') return isUpload(exchange);
  return true;
}

export class RuleSet {
  private readonly states = new Set<RuleState>();

  addRule(rule: FaultRule): RuleHandle {
    const state = { rule, matchCount: 0, appliedCount: 0 };
    this.states.add(state);
    return {
      getAppliedCount: () => state.appliedCount,
      isActive: () => this.states.has(state),
      remove: () => this.states.delete(state),
    };
  }

  clear(): void {
    this.states.clear();
  }

  /** Counts the request against the rules, oldest first, and returns the first fault that is due. */
  selectFault(exchange: Exchange): Fault | null {
    for (const state of this.states) {
      const { fault, everyNth = 1, maxCount } = state.rule;
      if (!matchesRoute(state.rule, exchange.method, exchange.path)) continue;
      if (!canApplyFault(fault, exchange)) continue;

      state.matchCount += 1;
      if (state.matchCount % everyNth !== 0) continue;

      state.appliedCount += 1;
      if (state.appliedCount === maxCount) this.states.delete(state);
      return fault;
    }
    return null;
  }

  /**
   * Only an unconditional `drop_request` rule applies to a WebSocket handshake. Socket.IO
   * reconnects at random times, which would make `maxCount` and `everyNth` nondeterministic.
   */
  blocksHandshake(path: string): boolean {
    return [...this.states].some(
      ({ rule }) =>
        rule.fault.kind === 'drop_request' &&
        rule.maxCount === undefined &&
        rule.everyNth === undefined &&
        matchesRoute(rule, 'GET', path),
    );
  }
}

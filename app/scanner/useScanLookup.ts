import { useRef, useState } from 'react';

import { playLightHaptic } from '@/components/ui/haptics';
import { useSession } from '@/contexts/SessionContext';
import type { ChecklistSummary } from '@/lib/checklists/checklistSummaries';
import { reportError } from '@/lib/device/reportError';
import { findScannedChecklists } from '@/lib/projects/findScannedChecklists';

/** The camera reports a code on every frame. A repeat of the last code is ignored for this long. */
const RESCAN_DELAY_MS = 2000;

export type ScanResult =
  | { kind: 'no_match'; text: string }
  | { kind: 'several_matches'; checklists: ChecklistSummary[] }
  | { kind: 'lookup_failed' };

interface ScanLookup {
  result: ScanResult | null;
  handleScan: (text: string) => Promise<void>;
  /** Clears the result. Scans are ignored from a match until this is called. */
  resumeScanning: () => void;
}

export function useScanLookup(
  projectId: string,
  onSingleMatch: (checklistId: string) => void,
): ScanLookup {
  const { database, device } = useSession();
  const [result, setResult] = useState<ScanResult | null>(null);
  const isPausedRef = useRef(false);
  const lastScanRef = useRef({ text: '', timeMs: 0 });

  function showMatches(checklists: ChecklistSummary[]): void {
    playLightHaptic();
    const [checklist] = checklists;
    if (checklist && checklists.length === 1) onSingleMatch(checklist.id);
    else setResult({ kind: 'several_matches', checklists });
  }

  async function handleScan(text: string): Promise<void> {
    const timeMs = device.getCurrentTime().getTime();
    const lastScan = lastScanRef.current;
    const isRepeat = text === lastScan.text && timeMs - lastScan.timeMs < RESCAN_DELAY_MS;
    if (isPausedRef.current || isRepeat) return;

    isPausedRef.current = true;
    lastScanRef.current = { text, timeMs };
    try {
      const checklists = await findScannedChecklists(database, text, projectId);
      if (checklists.length > 0) return showMatches(checklists);
      setResult({ kind: 'no_match', text });
    } catch (error) {
      reportError(device.crashReporter, 'scan_lookup_failed', error);
      setResult({ kind: 'lookup_failed' });
    }
    isPausedRef.current = false;
  }

  function resumeScanning(): void {
    // The matched code is probably still in view, so its delay starts again.
    lastScanRef.current.timeMs = device.getCurrentTime().getTime();
    isPausedRef.current = false;
    setResult(null);
  }

  return { result, handleScan, resumeScanning };
}

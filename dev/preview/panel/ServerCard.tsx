import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

import { apiUrl } from '../launchParameters';
import { PanelCard } from './PanelCard';
import { type FaultMode, putFaultMode, useProxyState } from './useProxyState';

const FAULT_MODES: { value: FaultMode; label: string; description: string }[] = [
  { value: 'none', label: 'Normal', description: 'Every request reaches the server.' },
  { value: 'delay', label: 'Delay', description: 'Every request is slow.' },
  { value: 'drop', label: 'Drop', description: 'Requests end without a response.' },
  { value: 'reject', label: 'Refuse', description: 'The next change is refused when it syncs.' },
];

export function ServerCard(): ReactElement {
  const { data: state, isError, refetch } = useProxyState();
  const { mutate: setFaultMode } = useMutation({
    mutationFn: putFaultMode,
    onSettled: () => refetch(),
    networkMode: 'always',
  });
  const faultMode = state?.faultMode ?? 'none';

  return (
    <PanelCard title="Server">
      <SegmentedControl segments={FAULT_MODES} value={faultMode} onChange={setFaultMode} />
      {isError ? (
        <ErrorMessage message={`No response from ${apiUrl}. Start it with npm run dev.`} />
      ) : (
        <Text variant="secondary">
          {FAULT_MODES.find(({ value }) => value === faultMode)?.description}
        </Text>
      )}
    </PanelCard>
  );
}

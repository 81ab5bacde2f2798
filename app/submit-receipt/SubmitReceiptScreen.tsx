import { CommonActions } from '@react-navigation/native';
import { dropRightWhile } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { RootStackParamList, RootStackScreenProps } from '@/app/navigation/routes';
import { ChecklistRemovedView } from '@/components/ChecklistRemovedView';
import { Screen } from '@/components/ui/Screen';
import { useOverviewQuery } from '@/hooks/useOverviewQuery';
import { getSubmitReceipt } from '@/lib/checklists/getSubmitReceipt';

import { ReceiptDetails } from './ReceiptDetails';
import { ReceiptFooter } from './ReceiptFooter';
import { RejectedReceipt } from './RejectedReceipt';

export function SubmitReceiptScreen({
  route,
  navigation,
}: RootStackScreenProps<'SubmitReceipt'>): ReactElement {
  const { checklistId, listCriteria } = route.params;
  // The route's key is unique to this submit, so the receipt of an earlier one is never shown.
  const receipt = useOverviewQuery(['submitReceipt', route.key], ({ database }) =>
    getSubmitReceipt(database, checklistId, listCriteria),
  );

  /** Removes the receipt and its checklist from the stack, so that Back leads to the list. */
  function closeReceipt(nextChecklistParams?: RootStackParamList['Checklist']): void {
    if (!navigation.isFocused()) return;
    const state = navigation.getState();
    const routes = [
      ...dropRightWhile(state.routes, ({ name }) => name === route.name || name === 'Checklist'),
      ...(nextChecklistParams ? [{ name: 'Checklist', params: nextChecklistParams }] : []),
    ];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  if (receipt === null) return <ChecklistRemovedView />;
  if (!receipt) return <Screen background="surface" />;
  if (receipt.rejection || receipt.checklist.status === 'open') {
    return (
      <RejectedReceipt
        rejection={receipt.rejection}
        onOpenChecklist={() => closeReceipt(route.params)}
      />
    );
  }

  return (
    <Screen
      background="surface"
      footer={
        <ReceiptFooter
          nextChecklist={receipt.nextChecklist}
          onDone={() => closeReceipt()}
          onNext={(nextId) => closeReceipt({ checklistId: nextId, listCriteria })}
        />
      }
    >
      <ReceiptDetails receipt={receipt} />
    </Screen>
  );
}

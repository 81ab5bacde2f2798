import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ListCriteria } from '@/lib/projects/filterChecklists';

export type TabParamList = {
  Projects: undefined;
  Sync: undefined;
  Account: undefined;
};

/** `listCriteria` describes the list that the user came from, which selects the next checklist. */
export type RootStackParamList = {
  SignIn: { email: string } | undefined;
  FirstSync: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProjectDetail: { projectId: string };
  Scanner: { projectId: string };
  Checklist: { checklistId: string; listCriteria?: ListCriteria; questionId?: string };
  SubmitConfirmation: { checklistId: string; listCriteria?: ListCriteria };
  SubmitReceipt: { checklistId: string; listCriteria?: ListCriteria };
  Camera: { checklistId: string; questionId: string };
  ReferenceViewer: { checklistId: string; questionId: string };
  PhotoViewer: { checklistId: string; questionId: string; photoId: string };
};

export type RootStackScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootStackParamList {}
  }
}

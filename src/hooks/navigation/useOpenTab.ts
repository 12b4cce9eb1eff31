import { CommonActions, useNavigation } from '@react-navigation/native';

import type { TabArguments } from '../../navigation/types';
import { setProjectFilter } from '../../stores/projectFilterStore';

/** Returns a function that closes any pushed screens and shows a tab. */
export function useOpenTab(): (...tab: TabArguments) => void {
  const navigation = useNavigation();
  return (...[screen, params]) =>
    navigation.dispatch(CommonActions.navigate('Main', { screen, params }, { pop: true }));
}

/** Like `useOpenTab`, with the tab narrowed to `projectId`, or widened to all projects. */
export function useOpenProjectTab(projectId: string | undefined): (...tab: TabArguments) => void {
  const openTab = useOpenTab();
  return (...tab) => {
    setProjectFilter(projectId);
    openTab(...tab);
  };
}

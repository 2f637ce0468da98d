import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { useStoreSelector } from '../hooks/useStoreSelector';
import { destinationChanged, type AlertDestination } from '../redux/slices/alertsSlice';
import type { SignedInRoutes } from './routes';

type Navigator = NavigationContainerRef<SignedInRoutes>;

function showDestination(navigator: Navigator, destination: AlertDestination): void {
  if (destination.type === 'sharedTab') {
    navigator.dispatch(StackActions.popTo('Home', { tab: 'shared' }));
    return;
  }
  const { taskId, seriesId } = destination;
  const route = navigator.getCurrentRoute();
  // A push keeps the unsaved input of the screen that was open.
  if (route?.name !== 'TaskDetail' || route.params.taskId !== taskId) {
    navigator.dispatch(StackActions.push('TaskDetail', { taskId, seriesId }));
  }
}

/** Navigates to what the user opened from an alert, once `isReady`. */
export function useAlertDestination(navigator: Navigator, isReady: boolean): void {
  const { store } = useServices();
  const destination = useStoreSelector(state => state.alerts.destination);
  useEffect(() => {
    if (isReady && destination !== null) {
      showDestination(navigator, destination);
      store.dispatch(destinationChanged(null));
    }
  }, [destination, isReady, navigator, store]);
}

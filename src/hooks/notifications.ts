import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApp } from './appContext';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Reads the permission again on each return to the app, since it can change in Settings. */
export function useNotificationPermission() {
  const { notifier, appStatus } = useApp().platform;
  const { data: hasPermission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.hasPermission(),
    staleTime: 0,
  });
  useEffect(
    () => appStatus.subscribe(status => status === 'active' && refetch()),
    [appStatus, refetch],
  );
  return hasPermission;
}

/** The mutation's data is the resulting permission. */
export function useRequestNotificationPermission() {
  const { notifier } = useApp().platform;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: hasPermission => queryClient.setQueryData(PERMISSION_QUERY_KEY, hasPermission),
  });
}

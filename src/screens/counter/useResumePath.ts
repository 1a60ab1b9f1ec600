import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/context';
import { saveOpenPath } from '../../state/counter/counterStatus';
import { useAppDispatch } from '../../state/hooks';

/** Makes a killed app reopen at the link `path`, for as long as this screen is in front. */
export function useResumePath(path: string | null): void {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  useFocusEffect(
    useCallback(() => {
      dispatch(saveOpenPath(path));
      return () => {
        // Android unmounts the screen when it destroys a background activity; the user has not left it.
        if (lifecycle.isForeground()) dispatch(saveOpenPath(null));
      };
    }, [dispatch, lifecycle, path]),
  );
}

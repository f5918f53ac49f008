import {useExternalActions} from '../../providers/useExternalActions';
import {useAppDispatch} from '../../redux/hooks';
import {requestPermission} from '../../redux/permissions';

/** Returns a function that shows the system prompt, or the system settings if the prompt is blocked. */
export function useEnableLocation(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const {openSystemSettings} = useExternalActions();
  return async () => {
    if ((await dispatch(requestPermission('location'))) === 'blocked') {
      openSystemSettings();
    }
  };
}

import {useEffect} from 'react';
import {useServices} from '../../helpers/appContext';
import {useStoreSelector} from '../../store/hooks';
import {selectUserSettings} from '../../store/settings';

/** Android's flag belongs to the Activity, and the Studio mounts in each new one. */
export const useKeepAwakeSetting = (): void => {
  const {device} = useServices();
  const {keepAwake} = useStoreSelector(selectUserSettings);
  useEffect(() => {
    device.setKeepAwake(keepAwake);
  }, [device, keepAwake]);
};

import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type FC,
  type PropsWithChildren,
} from 'react';
import type {IScreenInstanceProps} from '../services/navigator';
import {useServices} from './appContext';

const ScreenContext = createContext({componentId: '', isVisible: true});

export const ScreenProvider: FC<PropsWithChildren<IScreenInstanceProps>> = ({
  componentId,
  children,
}) => {
  const {navigator} = useServices();
  const [isVisible, setIsVisible] = useState(true);
  useEffect(
    () => navigator.onVisibilityChange(componentId, setIsVisible),
    [navigator, componentId],
  );
  const screen = useMemo(
    () => ({componentId, isVisible}),
    [componentId, isVisible],
  );
  return <ScreenContext value={screen}>{children}</ScreenContext>;
};

export const useScreen = () => useContext(ScreenContext);

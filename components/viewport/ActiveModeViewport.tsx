import type {ComponentProps, FC} from 'react';
import {MODES} from '../../domain/modes';
import {useStoreSelector} from '../../store/hooks';
import {selectActiveEffects, selectActiveMode} from '../../store/selectors';
import {selectParams} from '../../store/session';
import {Viewport} from './Viewport';

type IActiveModeViewportProps = Omit<
  ComponentProps<typeof Viewport>,
  'effects' | 'params' | 'showsGuides'
>;

/** A viewport with the effects and guides of the Studio's active mode. */
export const ActiveModeViewport: FC<IActiveModeViewportProps> = props => {
  const {showsGuides} = MODES[useStoreSelector(selectActiveMode)];
  const effects = useStoreSelector(selectActiveEffects);
  const params = useStoreSelector(selectParams);
  return (
    <Viewport
      {...props}
      effects={effects}
      params={params}
      showsGuides={showsGuides}
    />
  );
};

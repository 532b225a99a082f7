import type {FC} from 'react';
import {ActiveModeViewport} from '../../components/viewport/ActiveModeViewport';
import {SourceStatus} from '../../components/viewport/SourceStatus';
import {useCurrentSource} from '../../components/viewport/useCurrentSource';
import type {IRect} from '../../domain/geometry/types';
import {useStoreSelector} from '../../store/hooks';
import {selectFlipped} from '../../store/session';

interface ILivePaneProps {
  area: IRect;
}

export const LivePane: FC<ILivePaneProps> = ({area}) => {
  const flipped = useStoreSelector(selectFlipped);
  const {source, hasStillFailed} = useCurrentSource();
  return (
    <>
      <ActiveModeViewport source={source} area={area} flipped={flipped} />
      <SourceStatus area={area} hasStillFailed={hasStillFailed} />
    </>
  );
};

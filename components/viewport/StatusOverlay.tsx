import type {ComponentProps, FC} from 'react';
import type {IRect} from '../../domain/geometry/types';
import {createStyleHook} from '../../helpers/theme';
import {PositionedView} from '../PositionedView';
import {StatusMessage} from '../StatusMessage';

const useLocalStyles = createStyleHook(({color}) => ({
  scrim: {overflow: 'hidden', backgroundColor: color.scrim},
}));

interface IStatusOverlayProps extends ComponentProps<typeof StatusMessage> {
  area: IRect;
}

export const StatusOverlay: FC<IStatusOverlayProps> = ({
  area,
  ...messageProps
}) => {
  const styles = useLocalStyles();
  return (
    <PositionedView rect={area} style={styles.scrim}>
      <StatusMessage {...messageProps} />
    </PositionedView>
  );
};

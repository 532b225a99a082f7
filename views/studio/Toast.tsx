import type {FC} from 'react';
import {View} from 'react-native';
import {AlertText} from '../../components/AlertText';
import {PositionedView} from '../../components/PositionedView';
import {TextButton} from '../../components/TextButton';
import type {IRect} from '../../domain/geometry/types';
import {createStyleHook} from '../../helpers/theme';
import type {IToast} from './useToast';

const useLocalStyles = createStyleHook(({color, size}) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: size.margin,
    paddingBottom: size.gap,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: size.radius,
    backgroundColor: color.surface,
  },
  text: {
    flexShrink: 1,
    maxWidth: 420,
    paddingHorizontal: size.margin,
    paddingVertical: 12,
  },
  // Without an action it must not block a drag on the picture below it.
  passive: {pointerEvents: 'none'},
}));

interface IToastProps extends IToast {
  area: IRect;
}

export const Toast: FC<IToastProps> = ({text, action, area}) => {
  const styles = useLocalStyles();
  return (
    <PositionedView rect={area} style={styles.container}>
      <View testID="toast" style={[styles.toast, !action && styles.passive]}>
        <View style={styles.text}>
          <AlertText text={text} color="text" />
        </View>
        {action && <TextButton variant="plain" {...action} />}
      </View>
    </PositionedView>
  );
};

import type {FC} from 'react';
import {View} from 'react-native';
import type {IRect} from '../../domain/geometry/types';
import {useLiveFeed} from '../../helpers/appContext';
import {useFormatText} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import {useSharedValueState} from '../../helpers/useSharedValueState';
import {AppText} from '../AppText';
import {PositionedView} from '../PositionedView';
import {messages} from './messages';

const useLocalStyles = createStyleHook(({color, size}) => ({
  container: {alignItems: 'center', justifyContent: 'center'},
  badge: {
    alignItems: 'center',
    padding: size.margin,
    borderRadius: size.radius,
    backgroundColor: color.scrim,
    pointerEvents: 'none',
  },
}));

interface IDelayCountdownProps {
  area: IRect;
}

export const DelayCountdown: FC<IDelayCountdownProps> = ({area}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const remainingSeconds = useSharedValueState(useLiveFeed().fillCountdown, 0);
  if (remainingSeconds === 0) {
    return null;
  }
  return (
    <PositionedView rect={area} style={styles.container}>
      <View accessible role="timer" style={styles.badge}>
        <AppText variant="display">{remainingSeconds}</AppText>
        <AppText>{formatText(messages['delay.filling'])}</AppText>
      </View>
    </PositionedView>
  );
};

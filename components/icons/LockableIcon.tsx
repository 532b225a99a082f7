import type {FC} from 'react';
import {View} from 'react-native';
import {createStyleHook, type ColorRole} from '../../helpers/theme';
import {Icon, type IconName} from './Icon';

const useLocalStyles = createStyleHook(() => ({
  badge: {position: 'absolute', top: -2, right: -11},
}));

interface ILockableIconProps {
  name: IconName;
  color?: ColorRole;
  isLocked?: boolean;
}

export const LockableIcon: FC<ILockableIconProps> = ({
  name,
  color,
  isLocked,
}) => {
  const styles = useLocalStyles();
  return (
    <View>
      <Icon name={name} color={color} />
      {isLocked && (
        <View style={styles.badge}>
          <Icon name="lock" size={11} color="secondaryText" />
        </View>
      )}
    </View>
  );
};

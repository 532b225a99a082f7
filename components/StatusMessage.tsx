import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../helpers/theme';
import {useAnnouncement} from '../helpers/useAnnouncement';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';

const useLocalStyles = createStyleHook(({size}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: size.margin,
    pointerEvents: 'box-none',
  },
  text: {maxWidth: 360},
}));

interface IStatusMessageProps extends PropsWithChildren {
  icon?: IconName;
  text: string;
}

/** A centered empty or error state. `children` are its actions. */
export const StatusMessage: FC<IStatusMessageProps> = ({
  icon,
  text,
  children,
}) => {
  const styles = useLocalStyles();
  useAnnouncement(text);
  return (
    <View style={styles.container}>
      {icon && <Icon name={icon} size={44} />}
      <AppText isCentered style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
};

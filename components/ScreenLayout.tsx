import type {FC, PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFormatText} from '../helpers/text';
import {createStyleHook} from '../helpers/theme';
import {useNavigation} from '../helpers/useNavigation';
import {AppText} from './AppText';
import {IconButton} from './icons/IconButton';
import {sharedMessages} from './messages';

const useLocalStyles = createStyleHook(({color, size}) => ({
  screen: {flex: 1, backgroundColor: color.background},
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: 4,
    gap: size.gap,
  },
  fill: {flex: 1},
  bottomBar: {
    borderTopWidth: 1,
    borderColor: color.control,
    alignItems: 'center',
  },
  bottomBarContent: {
    width: '100%',
    maxWidth: size.maxFormWidth,
    paddingHorizontal: size.margin,
    paddingVertical: size.gap,
    gap: size.gap,
  },
}));

interface IScreenLayoutProps extends PropsWithChildren {
  title: string;
  navigationButton: 'back' | 'close';
  actions?: ReactNode;
  bottomBar?: ReactNode;
}

export const ScreenLayout: FC<IScreenLayoutProps> = ({
  title,
  navigationButton,
  actions,
  bottomBar,
  children,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const {closeScreen} = useNavigation();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        },
      ]}>
      <View style={styles.topBar}>
        <IconButton
          icon={navigationButton === 'back' ? 'arrow-left' : 'close'}
          label={formatText(sharedMessages[`action.${navigationButton}`])}
          onPress={closeScreen}
        />
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.fill}>
          {title}
        </AppText>
        {actions}
      </View>
      <View style={styles.fill}>{children}</View>
      {bottomBar && (
        <View style={styles.bottomBar}>
          <View style={styles.bottomBarContent}>{bottomBar}</View>
        </View>
      )}
    </View>
  );
};

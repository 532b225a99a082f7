import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStyleHook} from '../../helpers/theme';

const useLocalStyles = createStyleHook(({size}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: size.gap},
}));

export const WrappingRow: FC<ViewProps> = ({style, ...viewProps}) => {
  const styles = useLocalStyles();
  return <View style={[styles.row, style]} {...viewProps} />;
};

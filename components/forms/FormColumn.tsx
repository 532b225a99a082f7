import type {FC, PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {createStyleHook} from '../../helpers/theme';

const useLocalStyles = createStyleHook(({size}) => ({
  column: {
    width: '100%',
    maxWidth: size.maxFormWidth,
    alignSelf: 'center',
    padding: size.margin,
    gap: 28,
  },
}));

export const FormColumn: FC<PropsWithChildren> = ({children}) => {
  const styles = useLocalStyles();
  return (
    <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>
  );
};

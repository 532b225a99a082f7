import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../../helpers/theme';
import {AppText} from '../AppText';

const useLocalStyles = createStyleHook(() => ({group: {gap: 12}}));

interface IFieldGroupProps extends PropsWithChildren {
  title: string;
}

export const FieldGroup: FC<IFieldGroupProps> = ({title, children}) => {
  const styles = useLocalStyles();
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
};

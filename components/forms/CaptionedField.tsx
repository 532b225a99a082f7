import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../../helpers/theme';
import {AlertText} from '../AlertText';
import {AppText} from '../AppText';

const useLocalStyles = createStyleHook(() => ({field: {gap: 6}}));

interface ICaptionedFieldProps extends PropsWithChildren {
  caption: string;
  error?: string;
}

export const CaptionedField: FC<ICaptionedFieldProps> = ({
  caption,
  error,
  children,
}) => {
  const styles = useLocalStyles();
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
      {children}
      {error !== undefined && <AlertText text={error} />}
    </View>
  );
};

import type {FC, PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useFormatText} from '../helpers/text';
import {createStyleHook} from '../helpers/theme';
import {AppText} from './AppText';
import {WrappingRow} from './forms/WrappingRow';
import {sharedMessages} from './messages';
import {TextButton} from './TextButton';

const useLocalStyles = createStyleHook(({color, size}) => ({
  panel: {
    width: '100%',
    maxWidth: 420,
    padding: size.margin,
    gap: size.margin,
    borderRadius: size.radius,
    backgroundColor: color.surface,
  },
  actions: {justifyContent: 'flex-end'},
}));

interface IDialogPanelProps extends PropsWithChildren {
  title: string;
  /** Displayed after the Cancel button. */
  actions?: ReactNode;
  onCancel: () => void;
}

export const DialogPanel: FC<IDialogPanelProps> = ({
  title,
  actions,
  onCancel,
  children,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  return (
    <View style={styles.panel}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
      <WrappingRow style={styles.actions}>
        <TextButton
          label={formatText(sharedMessages['action.cancel'])}
          onPress={onCancel}
        />
        {actions}
      </WrappingRow>
    </View>
  );
};

import type {FC, PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../helpers/theme';
import {useBackHandler} from '../helpers/useBackHandler';

const useLocalStyles = createStyleHook(({color, size}) => ({
  backdrop: {flex: 1, backgroundColor: color.scrim},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: size.margin,
  },
}));

interface IDialogProps extends PropsWithChildren {
  onClose: () => void;
}

/**
 * A modal window for a `DialogPanel`, open while mounted. A tap outside does
 * nothing, so typed text is never lost.
 */
export const Dialog: FC<IDialogProps> = ({onClose, children}) => {
  const styles = useLocalStyles();
  const {top} = useSafeAreaInsets();
  useBackHandler(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, {paddingTop: top}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

import {useState, type FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {Dialog} from '../../../components/Dialog';
import {DialogPanel} from '../../../components/DialogPanel';
import {IconButton} from '../../../components/icons/IconButton';
import {sharedMessages} from '../../../components/messages';
import {TextButton} from '../../../components/TextButton';
import {useFormatError} from '../../../components/useFormatError';
import {useServices} from '../../../helpers/appContext';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook, THEME} from '../../../helpers/theme';
import {useExclusiveTask} from '../../../helpers/useExclusiveTask';
import {usePhotoImport} from '../../../helpers/usePhotoImport';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {selectStillPath} from '../../../store/session';
import {switchToCamera} from '../../../store/sourceActions';
import {messages} from '../messages';
import type {ShowToast} from '../useToast';

const useLocalStyles = createStyleHook(({size}) => ({
  spinner: {width: size.touchTarget, height: size.touchTarget},
}));

interface ISourceButtonProps {
  showToast: ShowToast;
}

/** Switches between the camera and a photo. Without a camera it offers another photo. */
export const SourceButton: FC<ISourceButtonProps> = ({showToast}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const formatError = useFormatError();
  const dispatch = useStoreDispatch();
  const {device} = useServices();
  const {runTask} = useExclusiveTask();
  const isStill = useStoreSelector(selectStillPath) !== null;
  const {importPhoto, isImporting} = usePhotoImport(error =>
    showToast({text: formatError(error)}),
  );
  const [accessError, setAccessError] = useState<
    'denied' | 'unavailable' | null
  >(null);
  const closeDialog = () => setAccessError(null);

  const requestCamera = () =>
    runTask(async () => {
      const access = await dispatch(switchToCamera());
      setAccessError(access === 'granted' ? null : access);
    });

  return (
    <>
      {isImporting ? (
        <ActivityIndicator
          aria-label={formatText(messages['status.importing'])}
          color={THEME.color.text}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon={isStill ? 'video-camera' : 'picture'}
          label={formatText(
            messages[isStill ? 'action.useCamera' : 'action.usePhoto'],
          )}
          onPress={isStill ? requestCamera : importPhoto}
        />
      )}
      {accessError && (
        <Dialog onClose={closeDialog}>
          <DialogPanel
            title={formatText(sharedMessages[`camera.${accessError}`])}
            onCancel={closeDialog}>
            <TextButton
              label={formatText(messages['action.useAnotherPhoto'])}
              isBusy={isImporting}
              // iOS presents the picker from this dialog, so it closes afterwards.
              onPress={() => importPhoto().then(closeDialog)}
            />
            {accessError === 'denied' && (
              <TextButton
                variant="primary"
                label={formatText(sharedMessages['action.openSettings'])}
                onPress={() => device.openSystemSettings().then(closeDialog)}
              />
            )}
          </DialogPanel>
        </Dialog>
      )}
    </>
  );
};

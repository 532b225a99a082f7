import {useEffect, useState, type FC} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AlertText} from '../../components/AlertText';
import {AppText} from '../../components/AppText';
import {sharedMessages} from '../../components/messages';
import {TextButton} from '../../components/TextButton';
import {useFormatError} from '../../components/useFormatError';
import type {AppError} from '../../domain/errors';
import {useServices} from '../../helpers/appContext';
import {useFormatText} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import {useExclusiveTask} from '../../helpers/useExclusiveTask';
import {useWindowClass} from '../../helpers/useWindowClass';
import {usePhotoImport} from '../../helpers/usePhotoImport';
import {selectCameraState} from '../../store/camera';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectHasSource} from '../../store/selectors';
import {switchToCamera} from '../../store/sourceActions';
import {BrandMark} from './BrandMark';
import {messages} from './messages';

const useLocalStyles = createStyleHook(({color, size}) => ({
  screen: {flex: 1, backgroundColor: color.background},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    padding: size.margin,
  },
  landscape: {flexDirection: 'row'},
  column: {flexShrink: 1, width: '100%', maxWidth: 360, gap: 12},
  actions: {marginTop: size.gap, gap: size.gap},
}));

export const PermissionGateScreen: FC = () => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const formatError = useFormatError();
  const dispatch = useStoreDispatch();
  const {navigator, device} = useServices();
  const isLandscapePhone = useWindowClass() === 'landscapePhone';
  const {access} = useStoreSelector(selectCameraState);
  const hasSource = useStoreSelector(selectHasSource);
  const {runTask} = useExclusiveTask();
  const [importError, setImportError] = useState<AppError>();
  const {importPhoto, isImporting} = usePhotoImport(setImportError);
  // Android reports `undetermined` again after the first refusal.
  const [wasRefused, setWasRefused] = useState(false);
  const isDenied = wasRefused || access === 'denied';
  const isBlocked = isDenied || access === 'unavailable';

  useEffect(() => {
    if (hasSource) {
      navigator.setRoot({name: 'studio', props: {}});
    }
  }, [navigator, hasSource]);

  const requestAccess = () =>
    runTask(async () =>
      setWasRefused((await dispatch(switchToCamera())) === 'denied'),
    );

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          isLandscapePhone && styles.landscape,
        ]}>
        <BrandMark />
        <View style={styles.column}>
          <AppText role="heading" variant="display" isCentered>
            {formatText(messages.title)}
          </AppText>
          <AppText isCentered>
            {formatText(
              isBlocked
                ? messages[isDenied ? 'reason.denied' : 'reason.unavailable']
                : messages['reason.request'],
            )}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {formatText(messages.privacy)}
          </AppText>
          <View style={styles.actions}>
            {access === 'undetermined' && (
              <TextButton
                variant="primary"
                label={formatText(messages['action.allow'])}
                onPress={requestAccess}
              />
            )}
            {isDenied && (
              <TextButton
                variant={access === 'denied' ? 'primary' : 'secondary'}
                label={formatText(sharedMessages['action.openSettings'])}
                onPress={() => device.openSystemSettings()}
              />
            )}
            {isBlocked && (
              <TextButton
                variant={isDenied ? 'secondary' : 'primary'}
                label={formatText(messages['action.usePhoto'])}
                isBusy={isImporting}
                onPress={importPhoto}
              />
            )}
            {importError && !isImporting && (
              <AlertText text={formatError(importError)} />
            )}
          </View>
        </View>
      </ScrollView>
    </SafeAreaView>
  );
};

import type {FC} from 'react';
import {ScrollView, View} from 'react-native';
import {IconButton} from '../../../components/icons/IconButton';
import type {SharedSource} from '../../../components/viewport/useSourceSize';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {useFeatureGate} from '../../../helpers/useFeatureGate';
import {useNavigation} from '../../../helpers/useNavigation';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {selectReference} from '../../../store/selectors';
import {selectFlipped, setFlipped} from '../../../store/session';
import {messages} from '../messages';
import {useCapture} from '../useCapture';
import type {ShowToast} from '../useToast';
import {ReferenceButtons} from './ReferenceButtons';
import {SourceButton} from './SourceButton';

const useLocalStyles = createStyleHook(() => ({
  horizontal: {flexGrow: 1, paddingHorizontal: 4, paddingVertical: 2},
  // Flip and Capture come first, so that they never need scrolling.
  vertical: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    paddingHorizontal: 4,
  },
  spacer: {flex: 1},
}));

interface IActionBarProps {
  isVertical: boolean;
  source: SharedSource;
  showToast: ShowToast;
}

export const ActionBar: FC<IActionBarProps> = ({
  isVertical,
  source,
  showToast,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const {pushScreen, showModal} = useNavigation();
  const flipped = useStoreSelector(selectFlipped);
  const reference = useStoreSelector(selectReference);
  const galleryGate = useFeatureGate('gallery');
  const captureFrame = useCapture(source, showToast);

  return (
    <ScrollView
      horizontal={!isVertical}
      bounces={false}
      contentContainerStyle={isVertical ? styles.vertical : styles.horizontal}>
      <IconButton
        icon="setting"
        label={formatText(messages['action.settings'])}
        onPress={() => showModal({name: 'settings', props: {}})}
      />
      <SourceButton showToast={showToast} />
      <IconButton
        icon="appstore"
        label={formatText(messages['action.studies'])}
        isLocked={galleryGate.isLocked}
        onPress={() =>
          galleryGate.runGated(() => pushScreen({name: 'studies', props: {}}))
        }
      />
      <View style={styles.spacer} />
      {reference && (
        <ReferenceButtons key={reference.id} reference={reference} />
      )}
      <IconButton
        icon="camera"
        label={formatText(messages['action.capture'])}
        onPress={captureFrame}
      />
      <IconButton
        role="switch"
        aria-checked={flipped}
        icon="swap"
        label={formatText(messages['action.flip'])}
        isActive={flipped}
        onPress={() => dispatch(setFlipped(!flipped))}
      />
    </ScrollView>
  );
};

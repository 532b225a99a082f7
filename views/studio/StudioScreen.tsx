import {useState, type FC} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {SourceStatus} from '../../components/viewport/SourceStatus';
import {useCurrentSource} from '../../components/viewport/useCurrentSource';
import {MODES, type ModeId} from '../../domain/modes';
import type {IToneSample} from '../../domain/tone';
import {createStyleHook} from '../../helpers/theme';
import {useBackHandler} from '../../helpers/useBackHandler';
import {useWindowClass} from '../../helpers/useWindowClass';
import {useStoreSelector} from '../../store/hooks';
import {selectActiveMode} from '../../store/selectors';
import {selectFlipped} from '../../store/session';
import {ActionBar} from './bars/ActionBar';
import {BarLayout} from './bars/BarLayout';
import {ControlBar} from './bars/ControlBar';
import {ModeStrip} from './bars/ModeStrip';
import {MoreModesSheet} from './bars/MoreModesSheet';
import {CameraOwner} from './CameraOwner';
import {ControlsSheet} from './controls/ControlsSheet';
import {StudioPicture} from './StudioPicture';
import {Toast} from './Toast';
import {useKeepAwakeSetting} from './useKeepAwakeSetting';
import {usePictureLayout} from './usePictureLayout';
import {useStudioLayout} from './useStudioLayout';
import {useStudioNotices} from './useStudioNotices';
import {useToast} from './useToast';

const useLocalStyles = createStyleHook(({color}) => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: color.background},
}));

type Presentation = 'bars' | 'pictureOnly' | 'controlsSheet' | 'modesSheet';

/** Returns to the bars whenever the mode changes, including on expiry. */
const usePresentation = (modeId: ModeId) => {
  const [presentation, setPresentation] = useState<Presentation>('bars');
  const [previousModeId, setPreviousModeId] = useState(modeId);
  if (modeId !== previousModeId) {
    setPreviousModeId(modeId);
    setPresentation('bars');
  }
  return [presentation, setPresentation] as const;
};

export const StudioScreen: FC = () => {
  const styles = useLocalStyles();
  const isVertical = useWindowClass() === 'landscapePhone';
  const modeId = useStoreSelector(selectActiveMode);
  const flipped = useStoreSelector(selectFlipped);
  const [presentation, setPresentation] = usePresentation(modeId);
  const isSheetOpen =
    presentation === 'controlsSheet' || presentation === 'modesSheet';
  const showBars = () => setPresentation('bars');

  const layout = useStudioLayout(
    MODES[modeId].touchAction === 'editCrop',
    isSheetOpen,
  );
  const {source, hasStillFailed} = useCurrentSource();
  const pictureProps = {source, area: layout.pictureArea, flipped};
  const picture = usePictureLayout(pictureProps);
  const toneSample = useSharedValue<IToneSample | null>(null);
  const {toast, setToast} = useToast();
  const sheetProps = {onClose: showBars, onInsetsChange: layout.setSheetInsets};

  useStudioNotices(picture, setToast);
  useKeepAwakeSetting();
  useBackHandler(showBars, presentation === 'pictureOnly');

  return (
    <View style={styles.screen} onLayout={layout.handleLayout}>
      <CameraOwner />
      <StudioPicture
        {...pictureProps}
        picture={picture}
        uncoveredArea={layout.uncoveredArea}
        toneSample={toneSample}
        showsBars={presentation === 'bars'}
        onToggleBars={() =>
          setPresentation(presentation === 'bars' ? 'pictureOnly' : 'bars')
        }
      />
      <SourceStatus
        area={layout.uncoveredArea}
        hasStillFailed={hasStillFailed}
      />
      <BarLayout
        isVertical={isVertical}
        onInsetsChange={layout.setBarInsets}
        actionBar={
          presentation !== 'pictureOnly' && (
            <ActionBar
              isVertical={isVertical}
              source={source}
              showToast={setToast}
            />
          )
        }
        controlBar={
          presentation === 'bars' && (
            <ControlBar
              isVertical={isVertical}
              toneSample={toneSample}
              onMoreControls={() => setPresentation('controlsSheet')}
            />
          )
        }
        modeStrip={
          presentation === 'bars' && (
            <ModeStrip onListModes={() => setPresentation('modesSheet')} />
          )
        }
      />
      {presentation === 'controlsSheet' && (
        <ControlsSheet picture={picture} {...sheetProps} />
      )}
      {presentation === 'modesSheet' && <MoreModesSheet {...sheetProps} />}
      {toast && <Toast area={layout.toastArea} {...toast} />}
    </View>
  );
};

import type {FC} from 'react';
import {useWindowDimensions} from 'react-native';
import {sharedMessages} from '../../../components/messages';
import type {ITouchTargetProps} from '../../../components/TouchTarget';
import {MODES, type ModeId} from '../../../domain/modes';
import {useFormatText} from '../../../helpers/text';
import {useFeatureGate} from '../../../helpers/useFeatureGate';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {
  selectActiveMode,
  selectSourceSupportsMode,
} from '../../../store/selectors';
import {setActiveMode} from '../../../store/session';
import {messages} from '../messages';
import {StripItem} from './StripItem';

/** In a narrower window the compact strip fits only with two-line names. */
const MIN_SINGLE_LINE_WIDTH = 360;

interface IModeTabProps extends ITouchTargetProps {
  modeId: ModeId;
}

export const ModeTab: FC<IModeTabProps> = ({modeId, ...targetProps}) => {
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const {width, fontScale} = useWindowDimensions();
  const {isLocked, runGated} = useFeatureGate(modeId);
  const isActive = useStoreSelector(selectActiveMode) === modeId;
  const isSupported = useStoreSelector(state =>
    selectSourceSupportsMode(state, modeId),
  );

  const name = formatText(sharedMessages[`mode.${modeId}`]);
  const fittedName =
    width / fontScale < MIN_SINGLE_LINE_WIDTH ? name.replace(' ', '\n') : name;
  return (
    <StripItem
      role="tab"
      aria-selected={isActive}
      icon={MODES[modeId].icon}
      label={
        isSupported
          ? fittedName
          : formatText(messages['strip.needsLiveCamera'], {name})
      }
      isActive={isActive}
      isLocked={isLocked}
      disabled={!isSupported}
      onPress={() => runGated(() => dispatch(setActiveMode(modeId)))}
      {...targetProps}
    />
  );
};

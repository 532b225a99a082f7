import type {FC} from 'react';
import {Chip} from '../../components/forms/Chip';
import {sharedMessages} from '../../components/messages';
import type {ModeId} from '../../domain/modes';
import {useFormatText} from '../../helpers/text';
import {useFeatureGate} from '../../helpers/useFeatureGate';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectUserSettings, updateSettings} from '../../store/settings';

interface IDefaultModeChipProps {
  modeId: ModeId;
}

export const DefaultModeChip: FC<IDefaultModeChipProps> = ({modeId}) => {
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const {defaultMode} = useStoreSelector(selectUserSettings);
  const {isLocked, runGated} = useFeatureGate(modeId);
  return (
    <Chip
      label={formatText(sharedMessages[`mode.${modeId}`])}
      isSelected={modeId === defaultMode}
      isLocked={isLocked}
      onPress={() =>
        runGated(() => dispatch(updateSettings({defaultMode: modeId})))
      }
    />
  );
};

import type {FC} from 'react';
import {CaptionedField} from '../../../components/forms/CaptionedField';
import {sharedMessages} from '../../../components/messages';
import {Sheet, type ISheetProps} from '../../../components/Sheet';
import {TextButton} from '../../../components/TextButton';
import {useFormatText} from '../../../helpers/text';
import {remeterExposure} from '../../../store/camera';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {
  selectActiveMode,
  selectIsExposureLocked,
} from '../../../store/selectors';
import {messages} from '../messages';
import type {ISecondaryControlsProps} from './controlProps';
import {MODE_CONTROLS} from './modeControls';

export const ControlsSheet: FC<ISheetProps & ISecondaryControlsProps> = ({
  picture,
  ...sheetProps
}) => {
  const formatText = useFormatText();
  const dispatch = useStoreDispatch();
  const modeId = useStoreSelector(selectActiveMode);
  const isExposureLocked = useStoreSelector(selectIsExposureLocked);
  const {Secondary} = MODE_CONTROLS[modeId];
  return (
    <Sheet title={formatText(sharedMessages[`mode.${modeId}`])} {...sheetProps}>
      {Secondary && <Secondary picture={picture} />}
      {isExposureLocked && (
        <CaptionedField caption={formatText(messages['exposure.hint'])}>
          <TextButton
            label={formatText(messages['exposure.remeter'])}
            onPress={() => dispatch(remeterExposure())}
          />
        </CaptionedField>
      )}
    </Sheet>
  );
};

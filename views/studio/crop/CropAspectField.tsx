import {useState, type FC} from 'react';
import {Chip} from '../../../components/forms/Chip';
import {ChipField} from '../../../components/forms/ChipField';
import {WrappingRow} from '../../../components/forms/WrappingRow';
import {TextButton} from '../../../components/TextButton';
import {WHOLE_PICTURE_CROP} from '../../../domain/crop';
import {
  FREE_ASPECT,
  listAspectOptions,
  swapAspect,
} from '../../../domain/cropAspect';
import {changeCropAspect} from '../../../domain/geometry/cropAspectChange';
import {useFormatText} from '../../../helpers/text';
import type {ISecondaryControlsProps} from '../controls/controlProps';
import {messages} from '../messages';
import {useParam} from '../useParam';
import {CustomAspectDialog} from './CustomAspectDialog';

export const CropAspectField: FC<ISecondaryControlsProps> = ({picture}) => {
  const formatText = useFormatText();
  const [crop, setCrop] = useParam('crop');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const swappedAspect = swapAspect(crop.aspect);

  const applyAspect = (aspect: string) => {
    setIsDialogOpen(false);
    if (picture && aspect !== crop.aspect) {
      setCrop(changeCropAspect(crop, aspect, picture));
    }
  };

  return (
    <>
      <ChipField caption={formatText(messages['crop.caption'])}>
        {listAspectOptions(crop.aspect).map(aspect => (
          <Chip
            key={aspect}
            label={
              aspect === FREE_ASPECT
                ? formatText(messages['crop.free'])
                : aspect
            }
            isSelected={aspect === crop.aspect}
            onPress={() => applyAspect(aspect)}
          />
        ))}
      </ChipField>
      <WrappingRow>
        <TextButton
          label={formatText(messages['crop.turn'])}
          disabled={swappedAspect === crop.aspect}
          onPress={() => applyAspect(swappedAspect)}
        />
        <TextButton
          label={formatText(messages['crop.custom'])}
          onPress={() => setIsDialogOpen(true)}
        />
        <TextButton
          label={formatText(messages['crop.reset'])}
          onPress={() => setCrop(WHOLE_PICTURE_CROP)}
        />
      </WrappingRow>
      {isDialogOpen && (
        <CustomAspectDialog
          onApply={applyAspect}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

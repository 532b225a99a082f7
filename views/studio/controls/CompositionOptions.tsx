import type {FC} from 'react';
import {Chip} from '../../../components/forms/Chip';
import {ChipField} from '../../../components/forms/ChipField';
import {GRID_SIZES} from '../../../domain/modeParams';
import {useFormatText} from '../../../helpers/text';
import {CropAspectField} from '../crop/CropAspectField';
import {messages} from '../messages';
import {useParam} from '../useParam';
import type {ISecondaryControlsProps} from './controlProps';
import {ParamSwitch} from './ParamSwitch';
import {SpiralOptions} from './SpiralOptions';

export const CompositionOptions: FC<ISecondaryControlsProps> = ({picture}) => {
  const formatText = useFormatText();
  const [overlay] = useParam('overlay');
  const [gridSize, setGridSize] = useParam('gridSize');
  return (
    <>
      {overlay === 'grid' && (
        <ChipField caption={formatText(messages['grid.caption'])}>
          {GRID_SIZES.map(size => (
            <Chip
              key={size}
              label={formatText(messages['grid.size'], {size})}
              isSelected={size === gridSize}
              onPress={() => setGridSize(size)}
            />
          ))}
        </ChipField>
      )}
      {overlay === 'golden' && <SpiralOptions />}
      {overlay === 'armature' && (
        <ParamSwitch name="fullArmature" label={messages['armature.full']} />
      )}
      <CropAspectField picture={picture} />
    </>
  );
};

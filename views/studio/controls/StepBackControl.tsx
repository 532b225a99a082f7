import type {FC} from 'react';
import {STEP_BACK_PRESETS} from '../../../domain/modeParams';
import {useFormatText} from '../../../helpers/text';
import {messages} from '../messages';
import {useParam} from '../useParam';
import {BarOption} from './BarOption';
import type {IMainControlProps} from './controlProps';
import {ParamSlider} from './ParamSlider';

const PRESET_NAMES = ['near', 'mid', 'far'] as const;

export const StepBackControl: FC<IMainControlProps> = ({isVertical}) => {
  const formatText = useFormatText();
  const [stepScale, setStepScale] = useParam('stepScale');
  return (
    <>
      {PRESET_NAMES.map(name => (
        <BarOption
          key={name}
          label={formatText(messages[`stepBack.${name}`])}
          isSelected={stepScale === STEP_BACK_PRESETS[name]}
          onPress={() => setStepScale(STEP_BACK_PRESETS[name])}
        />
      ))}
      <ParamSlider name="stepScale" isVertical={isVertical} />
    </>
  );
};

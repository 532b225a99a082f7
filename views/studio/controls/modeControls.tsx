import type {FC} from 'react';
import type {ModeId} from '../../../domain/modes';
import {messages} from '../messages';
import {ValueControl} from '../value/ValueControl';
import {CompositionOptions} from './CompositionOptions';
import type {IMainControlProps, ISecondaryControlsProps} from './controlProps';
import {OverlayPicker} from './OverlayPicker';
import {ParamSlider} from './ParamSlider';
import {ParamSwitch} from './ParamSwitch';
import {StepBackControl} from './StepBackControl';
import {FlipToggle, GrayscaleToggle} from './Toggles';

interface IModeControls {
  Main: FC<IMainControlProps>;
  /** Displayed in the "…" sheet. */
  Secondary?: FC<ISecondaryControlsProps>;
}

export const MODE_CONTROLS: Record<ModeId, IModeControls> = {
  mirror: {Main: FlipToggle},
  composition: {Main: OverlayPicker, Secondary: CompositionOptions},
  blackMirror: {Main: props => <ParamSlider name="darkness" {...props} />},
  grayscale: {
    Main: GrayscaleToggle,
    Secondary: () => <ParamSlider name="contrast" />,
  },
  stepBack: {Main: StepBackControl},
  fog: {Main: props => <ParamSlider name="fogRadius" {...props} />},
  temperature: {Main: props => <ParamSlider name="tempIntensity" {...props} />},
  value: {
    Main: ValueControl,
    Secondary: () => (
      <ParamSwitch
        name="valueStripVisible"
        label={messages['value.showStrip']}
      />
    ),
  },
  delay: {Main: props => <ParamSlider name="delaySeconds" {...props} />},
};

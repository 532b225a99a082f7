import type {FC} from 'react';
import {useFormatText, type IMessage} from '../../../helpers/text';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {selectFlipped, setFlipped} from '../../../store/session';
import {messages} from '../messages';
import {useParam} from '../useParam';
import {BarOption} from './BarOption';

interface IToggleProps {
  offLabel: IMessage;
  onLabel: IMessage;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const Toggle: FC<IToggleProps> = ({offLabel, onLabel, isOn, onChange}) => {
  const formatText = useFormatText();
  return (
    <>
      <BarOption
        label={formatText(offLabel)}
        isSelected={!isOn}
        onPress={() => onChange(false)}
      />
      <BarOption
        label={formatText(onLabel)}
        isSelected={isOn}
        onPress={() => onChange(true)}
      />
    </>
  );
};

export const FlipToggle: FC = () => {
  const dispatch = useStoreDispatch();
  const flipped = useStoreSelector(selectFlipped);
  return (
    <Toggle
      offLabel={messages['mirror.original']}
      onLabel={messages['mirror.reversed']}
      isOn={flipped}
      onChange={isOn => dispatch(setFlipped(isOn))}
    />
  );
};

export const GrayscaleToggle: FC = () => {
  const [isEnabled, setIsEnabled] = useParam('grayscaleEnabled');
  return (
    <Toggle
      offLabel={messages['grayscale.off']}
      onLabel={messages['grayscale.on']}
      isOn={isEnabled}
      onChange={setIsEnabled}
    />
  );
};

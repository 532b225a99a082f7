import type {FC} from 'react';
import {SwitchField} from '../../../components/forms/SwitchField';
import {useFormatText, type IMessage} from '../../../helpers/text';
import {useParam} from '../useParam';

interface IParamSwitchProps {
  name: 'spiralFillsFrame' | 'fullArmature' | 'valueStripVisible';
  label: IMessage;
}

export const ParamSwitch: FC<IParamSwitchProps> = ({name, label}) => {
  const formatText = useFormatText();
  const [isOn, setIsOn] = useParam(name);
  return (
    <SwitchField label={formatText(label)} isOn={isOn} onChange={setIsOn} />
  );
};

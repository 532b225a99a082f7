import type {FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RangeSlider} from '../../../components/forms/RangeSlider';
import {PARAM_RANGES} from '../../../domain/modeParams';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {messages} from '../messages';
import {useParam} from '../useParam';

const useLocalStyles = createStyleHook(({size}) => ({
  // Yoga measures this view at the bar's full length, so it must also shrink.
  control: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 4},
  horizontal: {flexDirection: 'row', paddingRight: size.gap},
  readout: {minWidth: 56, alignItems: 'center'},
}));

interface IParamSliderProps {
  name: keyof typeof PARAM_RANGES;
  isVertical?: boolean;
}

export const ParamSlider: FC<IParamSliderProps> = ({name, isVertical}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const [value, setValue] = useParam(name);
  const label = formatText(messages[`param.${name}`]);
  const valueText = formatText(messages[`param.${name}.value`], {value});
  return (
    <View style={[styles.control, !isVertical && styles.horizontal]}>
      <View aria-hidden style={styles.readout}>
        <AppText variant="bar">{label}</AppText>
        <AppText variant="strong" allowFontScaling={false}>
          {valueText}
        </AppText>
      </View>
      <RangeSlider
        label={label}
        range={PARAM_RANGES[name]}
        value={value}
        valueText={valueText}
        isVertical={isVertical}
        onChange={setValue}
      />
    </View>
  );
};

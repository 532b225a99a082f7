import type {FC} from 'react';
import {View} from 'react-native';
import {ChipField} from '../../../components/forms/ChipField';
import {GuideIcon} from '../../../components/icons/GuideIcon';
import {TouchTarget} from '../../../components/TouchTarget';
import {SPIRAL_CORNERS} from '../../../domain/modeParams';
import {useFormatText} from '../../../helpers/text';
import {createStyleHook} from '../../../helpers/theme';
import {messages} from '../messages';
import {useParam} from '../useParam';
import {ParamSwitch} from './ParamSwitch';

const CORNER_BUTTON_WIDTH = 56;

const useLocalStyles = createStyleHook(({color, size}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: size.margin,
  },
  pad: {width: 2 * CORNER_BUTTON_WIDTH + size.gap},
  corner: {
    width: CORNER_BUTTON_WIDTH,
    borderRadius: size.radius,
    backgroundColor: color.control,
  },
  selected: {backgroundColor: color.accent},
  fill: {flexGrow: 1, flexBasis: 140},
}));

export const SpiralOptions: FC = () => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const [selectedCorner, setCorner] = useParam('spiralCorner');
  return (
    <View style={styles.row}>
      <View style={styles.pad}>
        <ChipField caption={formatText(messages['spiral.caption'])}>
          {SPIRAL_CORNERS.map(corner => {
            const isSelected = corner === selectedCorner;
            return (
              <TouchTarget
                key={corner}
                role="radio"
                aria-label={formatText(messages[`spiral.${corner}`])}
                aria-checked={isSelected}
                style={[styles.corner, isSelected && styles.selected]}
                onPress={() => setCorner(corner)}>
                <GuideIcon
                  overlay="golden"
                  spiralCorner={corner}
                  color={isSelected ? 'onAccent' : 'text'}
                />
              </TouchTarget>
            );
          })}
        </ChipField>
      </View>
      <View style={styles.fill}>
        <ParamSwitch
          name="spiralFillsFrame"
          label={messages['spiral.fillFrame']}
        />
      </View>
    </View>
  );
};

import type {FC} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TouchTarget} from '../../components/TouchTarget';
import {useFormatText} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import type {Product} from '../../services/billing';
import {messages} from './messages';

const useLocalStyles = createStyleHook(({color, size}) => ({
  option: {
    flexDirection: 'row',
    minHeight: 60,
    gap: 12,
    padding: 12,
    borderRadius: size.radius,
    backgroundColor: color.surface,
  },
  radio: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: color.border,
  },
  selectedRadio: {borderWidth: 6, borderColor: color.accent},
  details: {flex: 1, gap: 2},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: size.gap,
  },
}));

interface IProductOptionProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export const ProductOption: FC<IProductOptionProps> = ({
  product: {kind, localizedPrice, trialEligible},
  isSelected,
  onPress,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}>
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.details}>
        <View style={styles.summary}>
          <AppText variant="strong">
            {formatText(messages[`product.${kind}`])}
          </AppText>
          <AppText>
            {formatText(messages[`price.${kind}`], {price: localizedPrice})}
          </AppText>
        </View>
        {trialEligible && (
          <AppText variant="caption" color="secondaryText">
            {formatText(messages['product.trial'])}
          </AppText>
        )}
      </View>
    </TouchTarget>
  );
};

import type {FC, ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {TouchTarget} from '../../../components/TouchTarget';
import {createStyleHook} from '../../../helpers/theme';

const useLocalStyles = createStyleHook(({color, size}) => ({
  option: {gap: 2, paddingHorizontal: 4},
  filled: {
    minWidth: 48,
    paddingHorizontal: size.gap,
    borderRadius: size.radius,
    backgroundColor: color.control,
  },
  selected: {backgroundColor: color.accent},
}));

interface IBarOptionProps {
  label: string;
  /** Without an icon the option is a filled button. */
  icon?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button narrow enough for the side bar of a landscape phone. */
export const BarOption: FC<IBarOptionProps> = ({
  label,
  icon,
  isSelected,
  onPress,
}) => {
  const styles = useLocalStyles();
  const selectedColor = icon ? 'accent' : 'onAccent';
  return (
    <TouchTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={
        icon ? styles.option : [styles.filled, isSelected && styles.selected]
      }
      onPress={onPress}>
      {icon}
      <AppText variant="bar" color={isSelected ? selectedColor : 'text'}>
        {label}
      </AppText>
    </TouchTarget>
  );
};

import type {FC} from 'react';
import {createStyleHook} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Icon} from '../icons/Icon';
import {TouchTarget} from '../TouchTarget';
import {useLockableLabel} from '../useLockableLabel';

const useLocalStyles = createStyleHook(({color, size}) => ({
  chip: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: size.radius,
    backgroundColor: color.control,
  },
  selected: {backgroundColor: color.accent},
}));

interface IChipProps {
  label: string;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

export const Chip: FC<IChipProps> = ({
  label,
  isSelected,
  isLocked,
  onPress,
}) => {
  const styles = useLocalStyles();
  const accessibleLabel = useLockableLabel(label, isLocked);
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <TouchTarget
      role="radio"
      aria-label={accessibleLabel}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}>
      {isLocked && <Icon name="lock" size={13} color={color} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </TouchTarget>
  );
};

import type {FC} from 'react';
import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/icons/Icon';
import {LockableIcon} from '../../../components/icons/LockableIcon';
import {
  TouchTarget,
  type ITouchTargetProps,
} from '../../../components/TouchTarget';
import {useLockableLabel} from '../../../components/useLockableLabel';
import {createStyleHook} from '../../../helpers/theme';

const useLocalStyles = createStyleHook(() => ({
  item: {
    justifyContent: 'flex-start',
    gap: 3,
    paddingTop: 7,
    paddingBottom: 3,
    paddingHorizontal: 4,
  },
}));

interface IStripItemProps extends ITouchTargetProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  isLocked?: boolean;
}

export const StripItem: FC<IStripItemProps> = ({
  icon,
  label,
  isActive,
  isLocked,
  style,
  ...targetProps
}) => {
  const styles = useLocalStyles();
  const accessibleLabel = useLockableLabel(label, isLocked);
  const color = isActive ? 'accent' : 'text';
  return (
    <TouchTarget
      aria-label={accessibleLabel}
      style={[styles.item, style]}
      {...targetProps}>
      <LockableIcon name={icon} color={color} isLocked={isLocked} />
      <AppText variant="bar" color={color} isCentered>
        {label}
      </AppText>
    </TouchTarget>
  );
};

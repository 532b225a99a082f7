import type {FC} from 'react';
import {TouchTarget, type ITouchTargetProps} from '../TouchTarget';
import {useLockableLabel} from '../useLockableLabel';
import type {IconName} from './Icon';
import {LockableIcon} from './LockableIcon';

interface IIconButtonProps extends ITouchTargetProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  isLocked?: boolean;
}

export const IconButton: FC<IIconButtonProps> = ({
  icon,
  label,
  isActive,
  isLocked,
  ...targetProps
}) => {
  const accessibleLabel = useLockableLabel(label, isLocked);
  return (
    <TouchTarget aria-label={accessibleLabel} {...targetProps}>
      <LockableIcon
        name={icon}
        color={isActive ? 'accent' : 'text'}
        isLocked={isLocked}
      />
    </TouchTarget>
  );
};

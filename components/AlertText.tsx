import {useEffect, type FC} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {ColorRole} from '../helpers/theme';
import {AppText} from './AppText';

interface IAlertTextProps {
  text: string;
  color?: ColorRole;
}

/** Text that a screen reader announces when it appears. */
export const AlertText: FC<IAlertTextProps> = ({text, color = 'error'}) => {
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <AppText role="alert" color={color}>
      {text}
    </AppText>
  );
};

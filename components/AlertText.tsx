import type {FC} from 'react';
import type {ColorRole} from '../helpers/theme';
import {useAnnouncement} from '../helpers/useAnnouncement';
import {AppText} from './AppText';

interface IAlertTextProps {
  text: string;
  color?: ColorRole;
}

/** Text that a screen reader announces when it appears. */
export const AlertText: FC<IAlertTextProps> = ({text, color = 'error'}) => {
  useAnnouncement(text);
  return (
    <AppText role="alert" color={color}>
      {text}
    </AppText>
  );
};

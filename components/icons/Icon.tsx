import {
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import type {FC} from 'react';
import {THEME, type ColorRole} from '../../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface IIconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export const Icon: FC<IIconProps> = ({name, size = 20, color = 'text'}) => (
  <IconOutline
    aria-hidden
    allowFontScaling={false}
    name={name}
    size={size}
    color={THEME.color[color]}
  />
);

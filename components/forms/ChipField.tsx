import type {FC, PropsWithChildren} from 'react';
import {CaptionedField} from './CaptionedField';
import {WrappingRow} from './WrappingRow';

interface IChipFieldProps extends PropsWithChildren {
  caption: string;
}

export const ChipField: FC<IChipFieldProps> = ({caption, children}) => (
  <CaptionedField caption={caption}>
    <WrappingRow role="radiogroup" aria-label={caption}>
      {children}
    </WrappingRow>
  </CaptionedField>
);

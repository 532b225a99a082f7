import type {FC} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {createStyleHook, THEME} from '../../helpers/theme';
import {CaptionedField} from './CaptionedField';

const useLocalStyles = createStyleHook(({color, size}) => ({
  input: {
    minHeight: size.touchTarget,
    paddingHorizontal: 4,
    fontSize: 16,
    color: color.text,
    borderBottomWidth: 1,
    borderColor: color.border,
  },
}));

interface ITextFieldProps extends TextInputProps {
  caption: string;
  error?: string;
}

export const TextField: FC<ITextFieldProps> = ({
  caption,
  error,
  ...inputProps
}) => {
  const styles = useLocalStyles();
  return (
    <CaptionedField caption={caption} error={error}>
      <TextInput
        aria-label={caption}
        keyboardAppearance="dark"
        cursorColor={THEME.color.accent}
        style={styles.input}
        {...inputProps}
      />
    </CaptionedField>
  );
};

import type {FC} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../../helpers/theme';
import {AppText} from '../AppText';
import {TouchTarget} from '../TouchTarget';

const useLocalStyles = createStyleHook(({color, size}) => ({
  row: {flexDirection: 'row', gap: size.margin},
  label: {flex: 1},
  track: {
    width: 46,
    padding: 3,
    borderRadius: 14,
    backgroundColor: color.border,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: color.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: color.surface,
  },
}));

interface ISwitchFieldProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the target; the platform's switch alone is under 44 pt. */
export const SwitchField: FC<ISwitchFieldProps> = ({label, isOn, onChange}) => {
  const styles = useLocalStyles();
  return (
    <TouchTarget
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      style={styles.row}
      onPress={() => onChange(!isOn)}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </TouchTarget>
  );
};

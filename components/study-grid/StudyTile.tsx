import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  createDefaultTitle,
  formatStudyDate,
  type Study,
} from '../../domain/study';
import {useFormatText} from '../../helpers/text';
import {createStyleHook} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Icon} from '../icons/Icon';
import {sharedMessages} from '../messages';
import {TouchTarget, type ITouchTargetProps} from '../TouchTarget';
import {useFormatStudyTitle} from '../useFormatStudyTitle';
import {useThumbnailUri} from './useThumbnailUri';

const useLocalStyles = createStyleHook(({color, size}) => ({
  tile: {
    flex: 1,
    alignItems: 'stretch',
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: color.surface,
  },
  band: {
    paddingHorizontal: size.gap,
    paddingVertical: 4,
    backgroundColor: color.scrim,
  },
  tag: {alignSelf: 'flex-start', margin: 4},
  selection: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderWidth: 3,
    borderColor: color.accent,
  },
  checkmark: {padding: 4, backgroundColor: color.accent},
}));

interface IStudyTileProps extends ITouchTargetProps {
  study: Study;
  isSelected: boolean;
}

export const StudyTile: FC<IStudyTileProps> = ({
  study,
  isSelected,
  ...targetProps
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const formatStudyTitle = useFormatStudyTitle();
  const uri = useThumbnailUri(study);

  const title = formatStudyTitle(study);
  const date = formatStudyDate(study.createdAt);
  const mode = formatText(sharedMessages[`mode.${study.modeId}`]);
  const missingText =
    uri === null && formatText(sharedMessages['study.missing']);
  // The default title repeats the date.
  const showsTitle = title !== createDefaultTitle(new Date(study.createdAt));

  return (
    <TouchTarget
      aria-label={[title, showsTitle && date, mode, missingText]
        .filter(Boolean)
        .join(', ')}
      style={styles.tile}
      {...targetProps}>
      {uri && (
        <Image
          aria-hidden
          source={{uri}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.band}>
        {showsTitle && (
          <AppText variant="strong" numberOfLines={1}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{date}</AppText>
      </View>
      {missingText && (
        <AppText color="secondaryText" isCentered>
          {missingText}
        </AppText>
      )}
      <AppText variant="caption" style={[styles.band, styles.tag]}>
        {mode}
      </AppText>
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.selection]}>
          <View style={styles.checkmark}>
            <Icon name="check" color="onAccent" />
          </View>
        </View>
      )}
    </TouchTarget>
  );
};

import BottomSheet from '@gorhom/bottom-sheet';
import {
  useEffect,
  useMemo,
  useState,
  type FC,
  type PropsWithChildren,
} from 'react';
import {ScrollView, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useFormatText} from '../helpers/text';
import {createStyleHook} from '../helpers/theme';
import {useBackHandler} from '../helpers/useBackHandler';
import {useWindowClass} from '../helpers/useWindowClass';
import {AppText} from './AppText';
import {sharedMessages} from './messages';
import {TextButton} from './TextButton';

const HEADER_HEIGHT = 48;
const MAX_SCREEN_FRACTION = 0.45;
const ANIMATION = {duration: 200};

const useLocalStyles = createStyleHook(({color, size}) => ({
  background: {backgroundColor: color.surface, borderRadius: 0},
  frame: {alignItems: 'center'},
  column: {flex: 1, width: '100%', maxWidth: size.maxFormWidth},
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: size.margin,
    paddingRight: 4,
  },
  title: {flex: 1},
  content: {paddingHorizontal: size.margin, paddingBottom: 12, gap: 12},
}));

/** How far the sheet extends from the screen's right and bottom edges. */
export interface ISheetInsets {
  right: number;
  bottom: number;
}

export interface ISheetProps {
  onClose: () => void;
  onInsetsChange: (insets: ISheetInsets) => void;
}

/**
 * Open while mounted, because a closed `BottomSheet` reappears on rotation.
 * On a landscape phone it occupies the right side, beside the picture.
 */
export const Sheet: FC<PropsWithChildren<ISheetProps & {title: string}>> = ({
  title,
  onClose,
  onInsetsChange,
  children,
}) => {
  const styles = useLocalStyles();
  const formatText = useFormatText();
  const screen = useSafeAreaFrame();
  const safeInsets = useSafeAreaInsets();
  const isSideSheet = useWindowClass() === 'landscapePhone';
  const [contentHeight, setContentHeight] = useState(0);
  useBackHandler(onClose);

  const width = isSideSheet
    ? Math.round(screen.width * MAX_SCREEN_FRACTION)
    : screen.width;
  const height = isSideSheet
    ? screen.height - safeInsets.top
    : Math.min(
        HEADER_HEIGHT + contentHeight + safeInsets.bottom,
        Math.round(screen.height * MAX_SCREEN_FRACTION),
      );
  const snapPoints = useMemo(() => [Math.max(HEADER_HEIGHT, height)], [height]);

  useEffect(
    () =>
      onInsetsChange(
        isSideSheet ? {right: width, bottom: 0} : {right: 0, bottom: height},
      ),
    [onInsetsChange, isSideSheet, width, height],
  );

  return (
    <BottomSheet
      // The default groups the children into one element for VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      snapPoints={snapPoints}
      animationConfigs={ANIMATION}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      handleComponent={null}
      backgroundComponent={null}
      style={styles.background}
      containerStyle={{marginLeft: screen.width - width}}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.frame,
          {
            height,
            paddingRight: safeInsets.right,
            paddingBottom: safeInsets.bottom,
          },
        ]}>
        <View style={styles.column}>
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              style={styles.title}>
              {title}
            </AppText>
            <TextButton
              variant="plain"
              label={formatText(sharedMessages['action.done'])}
              onPress={onClose}
            />
          </View>
          <ScrollView
            // A dialog opened from the sheet is a descendant of this view.
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            contentContainerStyle={styles.content}
            onContentSizeChange={(_width, measuredHeight) =>
              setContentHeight(measuredHeight)
            }>
            {children}
          </ScrollView>
        </View>
      </View>
    </BottomSheet>
  );
};

import {memo, useState, useSyncExternalStore} from 'react';
import {Pressable, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Fill} from 'common/Layout/Layout';
import {isStrayTap} from 'common/Touchable/isStrayTap';
import {space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import {createSheetStack} from './sheetStack';
import {SheetContext, SheetLayerContext} from './useSheet';

const SLIDE_MS = 180;

const Backdrop = memo(({onPress}) => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    onPress={event => isStrayTap(event, 'backdrop') || onPress()}
    style={useStyles().backdrop}
  />
));

/**
 * The app's one modal, whose content is swapped. It is a plain view rather than
 * a native modal, so toasts, pickers and share sheets can appear over it.
 */
const SheetHost = ({children}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [sheet] = useState(createSheetStack);
  const {layers, isOpen} = useSyncExternalStore(
    sheet.subscribe,
    sheet.getState,
  );

  return (
    <SheetContext value={sheet}>
      <Fill>
        <Fill aria-hidden={isOpen} collapsable={false}>
          {children}
        </Fill>
        {/* Mounted on demand, its Android back handler comes before the navigator's. */}
        {layers.length > 0 && (
          <Modal
            isVisible={isOpen}
            coverScreen={false}
            useNativeDriver
            animationInTiming={SLIDE_MS}
            animationOutTiming={SLIDE_MS}
            backdropTransitionInTiming={SLIDE_MS}
            backdropTransitionOutTiming={SLIDE_MS}
            backdropOpacity={0.55}
            customBackdrop={<Backdrop onPress={sheet.dismiss} />}
            onBackButtonPress={sheet.dismiss}
            onModalHide={sheet.clear}
            style={[styles.modal, {paddingTop: top + space.xl}]}>
            {layers.map(layer => (
              <View
                key={layer.key}
                style={[
                  styles.layer,
                  layer !== layers.at(-1) && styles.covered,
                ]}>
                <SheetLayerContext value={layer}>
                  {layer.element}
                </SheetLayerContext>
              </View>
            ))}
          </Modal>
        )}
      </Fill>
    </SheetContext>
  );
};

const useStyles = themedStyles(colors => ({
  backdrop: {flex: 1, backgroundColor: colors.scrim},
  modal: {margin: 0},
  layer: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  covered: {display: 'none'},
}));

export default SheetHost;

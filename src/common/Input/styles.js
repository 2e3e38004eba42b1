import {TOUCH_SIZE, fonts, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

export const useInputStyles = themedStyles(colors => ({
  box: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  text: {color: colors.ink, fontFamily: fonts.regular, fontSize: 16},
  multiline: {minHeight: 112, textAlignVertical: 'top'},
  invalid: {borderColor: colors.danger},
  select: {flexDirection: 'row', alignItems: 'center'},
}));

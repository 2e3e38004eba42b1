export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radius = {field: 8, card: 12, sheet: 16};

export const TOUCH_SIZE = 48;

/** Keeps a tablet's content to a readable column. */
export const column = {width: '100%', maxWidth: 720, alignSelf: 'center'};

export const fonts = {
  regular: 'Poppins-Regular',
  italic: 'Poppins-Italic',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const typeScale = {
  display: {fontFamily: fonts.bold, fontSize: 48, lineHeight: 62},
  title: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 38},
  heading: {fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28},
  subheading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  prose: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 26},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 22},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  tag: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18},
};

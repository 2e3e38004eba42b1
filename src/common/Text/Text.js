import {StyleSheet, Text} from 'react-native';
import {typeScale} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

const TONES = [
  'ink',
  'muted',
  'accent',
  'onAccent',
  'onEmber',
  'danger',
  'good',
  'caution',
  'tabIdle',
];

const sizes = StyleSheet.create(typeScale);

const useTones = themedStyles(colors =>
  Object.fromEntries(TONES.map(tone => [tone, {color: colors[tone]}])),
);

const typeComponent = (size, defaultTone = 'ink') => {
  const Type = ({tone = defaultTone, style, ...props}) => (
    <Text {...props} style={[sizes[size], useTones()[tone], style]} />
  );
  return Type;
};

export const Display = typeComponent('display');
export const Title = typeComponent('title');
export const Heading = typeComponent('heading');
export const Subheading = typeComponent('subheading');
export const Prose = typeComponent('prose');
export const Label = typeComponent('label');
export const Body = typeComponent('body');
export const Caption = typeComponent('caption', 'muted');
export const Tag = typeComponent('tag');
